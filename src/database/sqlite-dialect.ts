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

import type { SqlConnection, SqlValue } from '@/platform/sql-connection';

const WRITE_QUERY_KINDS = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'];

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery): Promise<QueryResult<Row>> {
      const values = parameters as SqlValue[];
      if (!WRITE_QUERY_KINDS.includes(query.kind)) {
        return { rows: await connection.selectRows<Row>(sql, values) };
      }
      return { rows: [], numAffectedRows: BigInt(await connection.runStatement(sql, values)) };
    },
    streamQuery() {
      throw new Error('streamQuery is not supported; use keyset pagination');
    },
  };

  return {
    init: async () => {},
    acquireConnection: async () => databaseConnection,
    releaseConnection: async () => {},
    async beginTransaction() {
      await connection.runStatement('BEGIN IMMEDIATE', []);
    },
    async commitTransaction() {
      await connection.runStatement('COMMIT', []);
    },
    async rollbackTransaction() {
      // A full disk rolls back by itself, and a failing ROLLBACK would replace that error.
      if (await connection.isInTransaction()) await connection.runStatement('ROLLBACK', []);
    },
    destroy: () => connection.close(),
  };
}

/** With `SqliteAdapter`, Kysely holds a mutex for each query and for each whole transaction. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(connection),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
