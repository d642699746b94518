import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Extractor } from '@dockmile/server/extraction/extractor';
import type { EmailMessage } from '@dockmile/server/mail/mailer';
import * as z from 'zod';

import { findOneTimeCode } from './apiClient';
import { ensureDatabase } from './databases';
import { failingExtractor, fixedResultExtractor } from './fakes/extractors';
import { startBrowserMetro, startPhoneMetro } from './metro';
import { seedDemoCarrier } from './seed/seedDemoCarrier';
import { startDevServer } from './server';
import { devSettings } from './settings';
import { describeTestLogins } from './testLogins';

function selectFakeExtractor(): Extractor | undefined {
  const { values } = parseArgs({ options: { extractor: { type: 'string' } } });
  const name = z.enum(['fixed', 'failing']).optional().safeParse(values.extractor);
  if (!name.success) throw new Error(`--extractor must be fixed or failing: ${values.extractor}`);
  return name.data && { fixed: fixedResultExtractor, failing: failingExtractor }[name.data];
}

/** Expo's own REACT_NATIVE_PACKAGER_HOSTNAME picks the address on a computer that has several. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanEntry?.address ?? '127.0.0.1';
}

function printEmail(message: EmailMessage): void {
  const code = findOneTimeCode(message);
  console.log(`Email to ${message.to}: ${message.subject}${code ? `: ${code}` : ''}`);
}

async function main(): Promise<void> {
  const extractor = selectFakeExtractor();
  const storage = {
    databaseUrl: devSettings.DATABASE_URL,
    mediaDirectory: join(import.meta.dirname, '.data/media'),
  };
  const lanAddress = findLanAddress();
  await ensureDatabase(storage.databaseUrl);
  await seedDemoCarrier(storage);
  const server = await startDevServer({
    ...storage,
    lanAddress,
    port: devSettings.PORT,
    controlPort: devSettings.CONTROL_PORT,
    onEmail: printEmail,
    dependencies: extractor && { extractor },
  });

  console.log(`
Browser preview  http://localhost:${devSettings.BROWSER_METRO_PORT}
API              ${server.dependencies.settings.publicUrl}
Inbox            ${server.controlUrl}/inbox
Phone            Open a development build, and connect it to Metro on port ${devSettings.PHONE_METRO_PORT}.

Test logins (each sign-in code is printed here):
${describeTestLogins()}

Press Ctrl-C to stop.
`);

  const metroProcesses = [startPhoneMetro(lanAddress), startBrowserMetro()];
  process.on('exit', () => metroProcesses.forEach((metroProcess) => metroProcess.kill()));
  // The phone's Metro reads Ctrl-C from the terminal itself, so its exit is a stop signal too.
  await Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    ...metroProcesses.map((metroProcess) => once(metroProcess, 'exit')),
  ]);
  process.exit(metroProcesses.find(({ exitCode }) => exitCode)?.exitCode ?? 0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
