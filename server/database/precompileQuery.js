/**
 * For the queries that most requests run, where building the SQL costs more
 * than sending it. Returns `(db, values) => Promise<rows>`.
 *
 * `buildQuery(db, values)` is called once for each set of defined keys, with
 * placeholders as its values, so it can pass them on but not inspect them.
 */
export function precompileQuery(buildQuery) {
  const queriesByKeys = new Map();

  function getCompiledQuery(db, keys) {
    const cacheKey = keys.join();
    if (!queriesByKeys.has(cacheKey)) {
      const placeholders = Object.fromEntries(
        keys.map(key => [key, Symbol(key)]),
      );
      queriesByKeys.set(cacheKey, buildQuery(db, placeholders).compile(db));
    }
    return queriesByKeys.get(cacheKey);
  }

  return async (db, values) => {
    const keys = Object.keys(values).filter(key => values[key] !== undefined);
    const query = getCompiledQuery(db, keys);
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'symbol' ? values[parameter.description] : parameter,
    );
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}
