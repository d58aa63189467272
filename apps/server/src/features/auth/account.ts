import type { Role } from '@steadwell/domain/api';

/** Who is calling. */
export interface Account {
  readonly id: string;
  readonly email: string;
  readonly role: Role;
  readonly sessionId: string;
  /** A reviewer who has given only the mailed code, and so has a patient's role for now. */
  readonly needsAuthenticator: boolean;
}
