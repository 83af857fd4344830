import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PipeliningClient } from './PipeliningClient.js';
import { createPool } from './createPool.js';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// Rows take the same shape as the API's JSON, so rules/ reads both alike.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function connectDatabase(databaseUrl, logger) {
  const pool = createPool(databaseUrl, logger, {
    Client: PipeliningClient,
    pipeline: true,
    types,
  });

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
