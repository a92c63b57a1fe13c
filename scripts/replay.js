// npm run -s replay -- FILE...   Prints one line of JSON for each recorded session.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { replay } from '../src/engine/replay.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file));
    console.log(JSON.stringify(replay(JSON.parse(new TextDecoder().decode(bytes)))));
  } catch (error) {
    console.error(`${file}: ${error.message.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
  }
}
