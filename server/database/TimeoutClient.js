import pg from 'pg';
import { isQueryTimeout } from './databaseErrors.js';

/**
 * Closes its connection when a query times out. pg would return it to the pool,
 * with that query pending and its transaction open.
 */
export class TimeoutClient extends pg.Client {
  query(...queryArguments) {
    // The callback form returns undefined. Only Pool.query uses it, and discards a failed client.
    return super.query(...queryArguments)?.catch(async error => {
      if (isQueryTimeout(error)) {
        await this.end();
      }
      throw error;
    });
  }
}
