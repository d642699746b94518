import type { Database } from './database';

/** Builds a statement once for each database, for queries that run on almost every request. */
export function definePreparedStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statementByDatabase = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statementByDatabase.get(database) ?? prepareStatement(database);
    statementByDatabase.set(database, statement);
    return statement;
  };
}
