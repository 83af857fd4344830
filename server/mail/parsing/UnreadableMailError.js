/** A mail that no retry can parse. `message` is fit to show to an admin. */
export class UnreadableMailError extends Error {
  name = 'UnreadableMailError';
}
