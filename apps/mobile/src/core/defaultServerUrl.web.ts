/** The server that serves the web build is also its API. */
export const DEFAULT_SERVER_URL: string = window.location.origin;
