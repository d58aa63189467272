import { InvalidArgumentError, type Command } from 'commander';

import type { OperatorCommand } from '../features/operator/operator.service';
import { OperatorError } from '../platform/failures';

const WHO = ['<account>', 'its e-mail address or id'] as const;

async function run(command: OperatorCommand): Promise<void> {
  await (await import('./operate')).operate(command);
}

function hours(typed: string): number {
  if (!(Number(typed) > 0)) throw new InvalidArgumentError('Give a number of hours, such as 26.');
  return Number(typed);
}

async function erase(
  who: string | undefined,
  { from, yes }: { from?: string; yes?: boolean },
): Promise<void> {
  if (from && !who) return (await import('./operate')).eraseLoggedAccounts(from);
  if (from || !who) throw new OperatorError('Name either one account or, with --from, a log.');
  if (!yes) throw new OperatorError(`This erases ${who} and all its data for good. Add --yes to go on.`);
  await run({ does: 'accounts erase', who });
}

function addAccountCommands(accounts: Command): void {
  accounts
    .command('list')
    .description('list accounts and open invitations')
    .action(() => run({ does: 'accounts list' }));
  accounts
    .command('invite <addresses...>')
    .description('mail invitations, which let people sign up where SIGN_UP is "invited"')
    .action((addresses: string[]) => run({ does: 'accounts invite', addresses }));
  accounts
    .command('uninvite <address>')
    .description('withdraw an invitation')
    .action((who: string) => run({ does: 'accounts uninvite', who }));
  accounts
    .command('disable')
    .description('refuse the sign-ins and tokens of an account, and keep its data')
    .argument(...WHO)
    .action((who: string) => run({ does: 'accounts disable', who }));
  accounts
    .command('enable')
    .description('let a disabled account in again')
    .argument(...WHO)
    .action((who: string) => run({ does: 'accounts enable', who }));
  accounts
    .command('export')
    .description("write an account's files and readable data to a ZIP archive")
    .argument(...WHO)
    .argument('<file>', 'a new file')
    .action(async (who: string, file: string) => (await import('./operate')).exportAccount(who, file));
  accounts
    .command('erase')
    .description('delete an account and all its data')
    .argument('[account]', WHO[1])
    .option('--yes', "confirm that this can't be undone")
    .option(
      '--from <log>',
      'after a restore: repeat the deletions that a log names ("-" reads the standard input)',
    )
    .action(erase);
  accounts
    .command('deletions')
    .description('print the log of deleted accounts')
    .action(() => run({ does: 'accounts deletions' }));
  accounts
    .command('access-log')
    .description('print who opened or changed which lab result, as CSV')
    .argument('[account]', "only this patient's")
    .option('--since <date>', 'from this day on, in UTC')
    .action((who: string | undefined, { since }: { since?: string }) =>
      run({ does: 'accounts access-log', who, since }),
    );
}

function addReviewerCommands(reviewers: Command): void {
  reviewers
    .command('list')
    .description('list reviewers')
    .action(() => run({ does: 'reviewers list' }));
  reviewers
    .command('add <address>')
    .description('make someone a reviewer, and print the token that sets up their authenticator')
    .option('--name <name>', 'the name that patients see')
    .action((who: string, { name }: { name?: string }) => run({ does: 'reviewers add', who, name }));
  reviewers
    .command('enrol <address>')
    .alias('reset')
    .description("remove a reviewer's authenticator, if any, and print the token that sets up a new one")
    .action((who: string) => run({ does: 'reviewers enrol', who }));
  reviewers
    .command('remove <address>')
    .description("end a reviewer's role")
    .action((who: string) => run({ does: 'reviewers remove', who }));
}

export function addOperatorCommands(program: Command): void {
  addAccountCommands(
    program.command('accounts').description('list, invite, disable, export and erase accounts'),
  );
  addReviewerCommands(
    program.command('reviewers').description('add and remove reviewers, and enrol their authenticators'),
  );
  program
    .command('status')
    .description(
      'check the database, file store, mail, last backup and review queue; exits with 1 on a problem',
    )
    .option('--json', 'one line of JSON')
    .option('--max-backup-age <hours>', 'count an older backup, or none, as a problem', hours)
    .action((options: { json?: boolean; maxBackupAge?: number }) => run({ does: 'status', ...options }));
  program
    .command('rotate-key')
    .description('change SECRET_KEY to NEW_SECRET_KEY, with every server stopped')
    .option('--skip-lost-files', 'go on although some files that need the old key are missing or damaged')
    .action(async ({ skipLostFiles }: { skipLostFiles?: boolean }) => {
      process.stdout.write(await (await import('./rotateKey')).rotateKey(process.env, skipLostFiles));
    });
}
