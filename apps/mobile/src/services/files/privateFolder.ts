/** Files that only this app can read, and that the system neither purges nor backs up. */
export interface PrivateFolder {
  names(): Promise<readonly string[]>;
  /** Never store the URI: iOS moves the app's folder at each update. Null when there is no such file. */
  uriOf(name: string): Promise<string | null>;
  copyIn(name: string, sourceUri: string, mime: string): Promise<void>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>, mime: string): Promise<void>;
  remove(name: string): Promise<void>;
}
