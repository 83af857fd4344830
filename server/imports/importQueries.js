import { sql } from 'kysely';

const ROWS_PER_STATEMENT = 5000;

/** Table expressions named `source` that together hold `records`. A missing value is null. */
function* buildSources(columnTypes, records) {
  const columns = Object.keys(columnTypes).map(sql.ref);

  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    const arrays = Object.entries(columnTypes).map(
      ([column, type]) =>
        sql`${batch.map(record => record[column])}::${sql.raw(type)}[]`,
    );
    yield sql`unnest(${sql.join(arrays)}) as source (${sql.join(columns)})`;
  }
}

export async function insertRecords(db, table, columnTypes, records) {
  const columns = Object.keys(columnTypes).map(sql.ref);

  for (const source of buildSources(columnTypes, records)) {
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns)})
      select * from ${source}
    `.execute(db);
  }
}

/** Each of `updates` has an `id` and only the columns that change. */
export async function updateRecords(db, table, columnTypes, updates) {
  const assignments = Object.keys(columnTypes)
    .filter(column => column !== 'id')
    .map(sql.ref)
    .map(
      column => sql`${column} = coalesce(source.${column}, target.${column})`,
    );

  for (const source of buildSources(columnTypes, updates)) {
    await sql`
      update ${sql.table(table)} as target set ${sql.join(assignments)}
      from ${source} where target.id = source.id
    `.execute(db);
  }
}
