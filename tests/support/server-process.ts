import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { clientOf } from './server';

type Environment = Record<string, string>;

/** Builds the `warehouse-stock` command for this file's tests, where it can find the packages. */
export function useCommand() {
  const program = resolve(`node_modules/.cache/warehouse-stock/cli-${process.pid}.mjs`);
  beforeAll(() => void execFileSync(process.execPath, ['scripts/build-server.mjs', program]));
  afterAll(() => rmSync(program));
  return commandAt(program);
}

export function commandAt(program: string) {
  const surroundings = (settings: Environment) => ({
    cwd: tmpdir(),
    env: { PATH: dirname(process.execPath), PORT: '0', ...settings } as unknown as NodeJS.ProcessEnv,
  });

  /** Runs it to its end. This process goes on serving meanwhile. */
  async function run(words: string[], settings: Environment = {}) {
    const child = spawn(program, words, surroundings(settings));
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const [status] = await once(child, 'close');
    return { status, output };
  }

  /** Starts the server in a process of its own, which is ended after the test. */
  async function start(settings: Environment) {
    const child = spawn(program, ['start'], {
      ...surroundings(settings),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const ended = once(child, 'close');
    const end = async (signal: NodeJS.Signals) => (child.kill(signal), (await ended)[0] as number | null);
    onTestFinished(async () => void (await end('SIGKILL')));

    const printed: string[] = [];
    await new Promise((ready, failed) => {
      createInterface(child.stdout).on(
        'line',
        (line) => printed.push(line) && line.startsWith('Sign in as') && ready(0),
      );
      ended.then(() => failed(new Error('The server did not start.')));
    });
    return { ...clientOf(/running at (\S+)/.exec(printed.join('\n'))![1]!, () => printed), printed, end };
  }

  return { program, run, start };
}
