// Apart from the client, so that listening doesn't load the HTTP library before Today shows.
let handler = (_refusal: unknown): void => undefined;

export function whenTokenIsRefused(handle: (refusal: unknown) => void): void {
  handler = handle;
}

export function announceTokenRefusal(refusal: unknown): void {
  handler(refusal);
}
