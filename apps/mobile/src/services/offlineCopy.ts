/** Keeps the app itself on the device. On a phone it is installed already. */
export function keepAppForOffline(): void {}
