import DataLoader from 'dataloader';

import type { Database } from './database';

/** Returns one output for each input, in the same order. */
type BatchQuery<Input, Output> = (inputs: readonly Input[]) => Promise<Output[]>;

// Several smaller batches let PostgreSQL work on one while this process prepares the next.
const MAX_BATCH_SIZE = 25;

/**
 * For queries that run on almost every request: the calls of one event loop turn share one round
 * trip. No result is cached. `prepareQuery` runs once for each database.
 */
export function defineBatchedQuery<Input, Output>(
  prepareQuery: (database: Database) => BatchQuery<Input, Output>,
): (database: Database, input: Input) => Promise<Output> {
  const loaderByDatabase = new WeakMap<Database, DataLoader<Input, Output>>();
  return (database, input) => {
    const loader =
      loaderByDatabase.get(database) ??
      new DataLoader(prepareQuery(database), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loaderByDatabase.set(database, loader);
    return loader.load(input);
  };
}
