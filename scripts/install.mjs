// Plain JavaScript, because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.steadwell-installed';
const wanted = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  console.log('Installing packages…');
  const command = existsSync('node_modules') ? 'install --no-save' : 'ci';
  execSync(`npm ${command} --include=dev --loglevel=error`, { stdio: 'inherit' });
  writeFileSync(STAMP, wanted);
}
