import { TimeoutClient } from './TimeoutClient.js';

// Bounds PostgreSQL's memory when query text varies, as in a multi-row insert.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 50;

/** An SQL comment that exempts its statement from being prepared. */
export const UNPREPARED_MARKER = '/* unprepared */';

/**
 * Names each parameterised query, so that PostgreSQL parses and plans it once
 * per connection. Kysely sends only unnamed statements.
 */
export class PreparingClient extends TimeoutClient {
  #statementNames = new Map();

  query(text, values, ...rest) {
    if (!values?.length || values.length > MAX_PARAMETER_COUNT) {
      return super.query(text, values, ...rest);
    }
    return super.query(
      { name: this.#getStatementName(text), text },
      values,
      ...rest,
    );
  }

  #getStatementName(text) {
    const names = this.#statementNames;
    if (
      !names.has(text) &&
      names.size < MAX_STATEMENT_COUNT &&
      !text.includes(UNPREPARED_MARKER)
    ) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }
}
