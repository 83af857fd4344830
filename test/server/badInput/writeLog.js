import { sql } from 'kysely';

const CREATE_WRITE_LOG = sql`
  create schema test;
  create unlogged table test.write_log (table_name text not null);

  create function test.log_write() returns trigger language plpgsql as $$
  begin
    insert into test.write_log values (tg_table_name);
    return null;
  end $$;

  do $$
  declare
    target record;
  begin
    for target in select * from pg_tables where schemaname in ('public', 'graphile_worker') loop
      execute format(
        'create trigger log_write after insert or update or delete on %I.%I
         for each row execute function test.log_write()',
        target.schemaname, target.tablename
      );
    end loop;
  end $$;
`;

/** Resolves to a function that lists the tables with a committed change since its last call. */
export async function startWriteLog(db) {
  await CREATE_WRITE_LOG.execute(db);

  return async function takeChangedTables() {
    const rows = await db
      .deleteFrom('test.writeLog')
      .returning('tableName')
      .execute();
    return [...new Set(rows.map(row => row.tableName))];
  };
}
