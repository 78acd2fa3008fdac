// Installs the dependencies when the lockfile has changed. It runs before them, so it uses none.
import { execSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.lockfile-digest';
const digest = hash('sha256', readFileSync('package-lock.json'));

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  console.log('Installing dependencies…');
  execSync('npm ci --include=dev', { stdio: 'inherit' });
  writeFileSync(STAMP, digest);
}
