import type { Account } from '../../auth/account';
import type { ReviewersService } from '../../reviewers/reviewers.service';

/** The name on a result or a message. Where the operator gave none it is the start of the address, which nobody can write to. */
export async function signatureOf({ email }: Account, reviewers: ReviewersService): Promise<string> {
  return (await reviewers.nameOf(email)) ?? email.slice(0, email.lastIndexOf('@'));
}
