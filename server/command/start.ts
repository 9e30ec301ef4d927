import closeWithGrace from 'close-with-grace';
import { LISTED } from '@/lib/warehouse/indexes';
import { readIndexed } from '@/server/database/read-records';
import { SetUpError } from '@/server/errors';
import { serve, type RunningServer } from '@/server/serve';
import type { Settings } from '@/server/settings';

async function welcome({ url, networkUrl, warehouse }: RunningServer, settings: Settings): Promise<string> {
  // ADMIN_EMAIL counts only at the first start, so the database says who can sign in.
  const admins = (await readIndexed(warehouse.queries, 'activeAdmins', [LISTED])).map(({ email }) => email);
  const admin = admins.includes(settings.adminEmail) ? settings.adminEmail : admins[0];
  return [
    `Warehouse Stock is running at ${url}`,
    networkUrl ? `Phones reach it at ${networkUrl}` : 'Only this computer can reach it. HOST=0.0.0.0 lets phones in.',
    `Its data is in ${warehouse.dialect === 'sqlite' ? settings.database : 'PostgreSQL'}`,
    `Sign in as ${admin}. The code will be ${settings.smtpUrl ? 'sent by e-mail' : 'printed here'}.`,
  ].join('\n');
}

/** npm passes SIGTERM only to the shell that it started us with, which ends and would leave the server running. */
function whenNpmEnds(stop: () => void): void {
  if (!['start', 'demo', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    stop();
  }, 200).unref();
}

export async function start(settings: Settings): Promise<void> {
  const server = await serve(settings, console.log).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetUpError(`Port ${settings.port} is in use. Stop the program that has it, or set PORT to another.`);
  });
  const { close } = closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) console.error(err);
    await server.stop();
    console.log('Stopped.');
  });
  whenNpmEnds(close);
  console.log(await welcome(server, settings));
}
