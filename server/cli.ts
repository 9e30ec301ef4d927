#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { HELP } from './command/help';
import { start } from './command/start';
import { backUpTo, check, restoreFrom } from './command/upkeep';
import { SetUpError } from './errors';
import { readSettings, type Settings } from './settings';

/** Beside the built command. */
const BUILT_WEB = fileURLToPath(new URL('../web', import.meta.url));

const COMMANDS = new Map<string, { takesFile: boolean; run(settings: Settings, file: string): Promise<void> }>([
  ['start', { takesFile: false, run: start }],
  ['backup', { takesFile: true, run: backUpTo }],
  ['restore', { takesFile: true, run: restoreFrom }],
  ['check', { takesFile: false, run: check }],
]);

async function main(words: string[]): Promise<void> {
  if (words[0] === 'help' || words.includes('--help') || words.includes('-h')) return console.log(HELP);
  const [name = 'start', ...files] = words;
  const command = COMMANDS.get(name);
  if (!command || files.length !== Number(command.takesFile)) {
    console.error(`Not understood: ${words.join(' ')}\n\n${HELP}`);
    process.exitCode = 2;
    return;
  }
  const settings = readSettings(process.env);
  settings.webDir ??= existsSync(BUILT_WEB) ? BUILT_WEB : undefined;
  await command.run(settings, files[0] ?? '');
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  // An error with a code is the system's or the database's, and its message says enough.
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(error instanceof SetUpError || code ? message || code : error);
  process.exitCode = 1;
}
