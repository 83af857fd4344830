import { PreparingClient } from './PreparingClient.js';

/**
 * An SQL comment for a statement whose result is unused. In a transaction, that
 * statement is sent with the next one, COMMIT at the latest, which throws its error.
 */
export const DEFERRED_MARKER = '/* deferred */';

const TRANSACTION_COMMANDS = ['begin', 'commit', 'rollback'];

/**
 * Saves round trips by sending BEGIN and deferred statements with the statement
 * after them. It needs pg's `pipeline` option.
 */
export class PipeliningClient extends PreparingClient {
  #unsentQueries = [];
  #isInTransaction = false;

  async query(text, values) {
    if (TRANSACTION_COMMANDS.includes(text)) {
      this.#isInTransaction = text === 'begin';
    }
    const isDeferred =
      text === 'begin' ||
      (this.#isInTransaction && text.includes(DEFERRED_MARKER));

    this.#unsentQueries.push([text, values]);
    return isDeferred ? { rows: [] } : this.#sendQueries();
  }

  async #sendQueries() {
    const socket = this.connection.stream;
    socket.cork();
    const results = this.#unsentQueries
      .splice(0)
      .map(query => super.query(...query));
    socket.uncork();
    return (await Promise.all(results)).at(-1);
  }
}
