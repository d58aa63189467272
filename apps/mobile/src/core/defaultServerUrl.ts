/** A server on the developer's computer, as a simulator or `adb reverse` reaches it. */
export const DEFAULT_SERVER_URL: string = 'http://localhost:3000';
