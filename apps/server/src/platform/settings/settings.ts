export interface S3Settings {
  readonly endpoint?: string;
  readonly region: string;
  readonly bucket: string;
  readonly accessKeyId: string;
  readonly secretAccessKey: string;
}

/** Where the data is and what unlocks it: all that `backup` and `restore` need. */
export abstract class StorageSettings {
  abstract readonly dataDir: string;
  /** Absent for the embedded database. */
  abstract readonly databaseUrl?: string;
  abstract readonly secretKey: Buffer;
  /** Absent for files on the local disk. */
  abstract readonly s3?: S3Settings;
}

/** A class, so that it can be injected by its type. */
export abstract class Settings extends StorageSettings {
  abstract readonly host: string;
  abstract readonly port: number;
  /** How many proxies stand in front of the server. */
  abstract readonly proxyHops: number;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly reviewerEmails: readonly string[];
  /** By address, for those of `reviewerEmails` that were given one. */
  abstract readonly reviewerNames: ReadonlyMap<string, string>;
  abstract readonly reviewerSecondFactor: boolean;
  abstract readonly signUp: 'open' | 'invited';
  abstract readonly clinicName?: string;
  abstract readonly privacyUrl?: string;
  abstract readonly operatorEmail?: string;
  abstract readonly accountStorageMb: number;
  abstract readonly ocrModelDir?: string;
  abstract readonly llm?: { readonly url: string; readonly model: string };
}
