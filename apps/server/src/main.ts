import { Command } from 'commander';

import manifest from '../package.json' with { type: 'json' };
import { addOperatorCommands } from './cli/operatorCommands';
import { isDiskFull, OperatorError } from './platform/failures';

// Each command loads its own code, so that none waits for another's libraries.
const program = new Command('steadwell')
  .description('The Steadwell server. Its settings are environment variables.')
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('serve')
  .description('run the API and the web app, and read lab reports')
  .option('--no-jobs', 'leave lab reports and queued mail to workers')
  .action(async (options: { jobs: boolean }) => (await import('./cli/serve')).serveCommand(options));

program
  .command('worker')
  .description('only read lab reports and send queued mail (needs PostgreSQL)')
  .action(async () => (await import('./cli/serve')).workerCommand());

program
  .command('read-lab')
  .description('print the results in lab reports')
  .argument('<files...>', 'PDFs or photos')
  .option('--json', 'one line of JSON for each file', false)
  .action(async (files: string[], options: { json: boolean }) => {
    process.exitCode = await (await import('./cli/readLab')).readLabCommand(files, options);
  });

program
  .command('explain')
  .description('print the drafts for invented cases, or the rules that drafts follow')
  .argument('[file]', 'a JSON array of cases')
  .option('--json', 'one line of JSON for each case', false)
  .option('--rules', 'print every rule with its source, for sign-off', false)
  .action(async (file: string | undefined, options: { json: boolean; rules: boolean }) =>
    (await import('./cli/explain')).explainCommand(file, options),
  );

program
  .command('read-values')
  .description('print the values that the app would import')
  .argument('<files...>', 'CSV, XLSX or FHIR R4')
  .option('--json', 'one line of JSON for each file', false)
  .option('--answer <id=choice>', 'answer a question; repeatable', (one, all: string[] = []) => [...all, one])
  .action(async (files: string[], options: { json: boolean; answer?: string[] }) => {
    process.exitCode = await (await import('./cli/readValues')).readValuesCommand(files, options);
  });

program
  .command('backup')
  .description('write all data to one encrypted file, also while the server runs')
  .argument('<file>', 'where to write the backup')
  .action(async (file: string) => (await import('./cli/backup')).backupCommand(file));

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<file>', 'a backup made with the same SECRET_KEY')
  .action(async (file: string) => (await import('./cli/backup')).restoreCommand(file));

addOperatorCommands(program);

await program.parseAsync().catch((error: Error) => {
  if (!(error instanceof OperatorError) && !isDiskFull(error)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
