import { emailSchema } from '@steadwell/domain/api';

import { OperatorError } from '../../platform/failures';

export function typedAddress(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new OperatorError(`"${typed}" is not an e-mail address.`);
  return email;
}
