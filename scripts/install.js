// Installs the packages when they are missing or out of date. Prints to stderr only, so replay's output stays JSON.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const LOCK = 'package-lock.json';
const STAMP = 'node_modules/.installed-from';
const lockHash = () => createHash('sha256').update(readFileSync(LOCK)).digest('hex');

if (!existsSync(LOCK) || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockHash()) {
  // `npm pack` leaves the lock file out.
  const command = existsSync(LOCK) ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: ['ignore', 2, 2] });
  writeFileSync(STAMP, lockHash());
}
