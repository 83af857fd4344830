import uuid from 'react-native-uuid';

/** An id for a record or an idempotency key. Not random enough for a secret. */
export function generateId() {
  return uuid.v4();
}
