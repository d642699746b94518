import { expect, it } from 'vitest';

import { createScratchDatabase } from '@/dev/databases';

import { createLogger } from '../logger';
import { openDatabase } from './database';

it('releases the connection of a transaction that fails to begin', async ({ onTestFinished }) => {
  const scratchDatabase = await createScratchDatabase();
  onTestFinished(() => scratchDatabase.drop());
  const database = openDatabase(scratchDatabase.url, createLogger('silent'));

  await database.transaction(async () => {}, { isolationLevel: 'invalid' }).catch(() => {});

  expect(database.$client.idleCount).toBe(1);
});
