/** Adapts a `SqlDriver` to Kysely, which serializes all work on the one connection. */

import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import { decodeBooleanColumns, encodeParameter } from './booleanColumns';
import type { SqlDriver } from './sqlDriver';
import { rethrowSqlError, rollBackTransaction } from './sqlErrors';

function createConnection(sqlDriver: SqlDriver): DatabaseConnection {
  return {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const parameters = query.parameters.map(encodeParameter);
      const rows = await sqlDriver.executeStatement(query.sql, parameters).catch(rethrowSqlError);
      decodeBooleanColumns(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlDriver does not support streaming; page the query instead');
    },
  };
}

function createKyselyDriver(sqlDriver: SqlDriver): Driver {
  const connection = createConnection(sqlDriver);
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => sqlDriver.executeScript('BEGIN IMMEDIATE').catch(rethrowSqlError),
    commitTransaction: () => sqlDriver.executeScript('COMMIT').catch(rethrowSqlError),
    rollbackTransaction: () => rollBackTransaction(sqlDriver),
    destroy: () => sqlDriver.close(),
  };
}

export function createDialect(sqlDriver: SqlDriver): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createKyselyDriver(sqlDriver),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
