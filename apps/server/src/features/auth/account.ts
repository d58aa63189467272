import type { Role } from '@steadwell/domain/api';

/** Who is calling. */
export interface Account {
  readonly id: string;
  readonly email: string;
  readonly role: Role;
}
