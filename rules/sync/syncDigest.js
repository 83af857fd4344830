const SAMPLE_LENGTH = 12;
const MODULUS = 16 ** SAMPLE_LENGTH;

/**
 * An order-independent digest of a set of revisions. Revisions are version 4
 * UUIDs, whose last 48 bits are random, so their sum needs no further hashing.
 */
export function computeSyncDigest(revisions) {
  const sum = revisions.reduce(
    (total, revision) =>
      (total + parseInt(revision.slice(-SAMPLE_LENGTH), 16)) % MODULUS,
    0,
  );
  return `${revisions.length}-${sum.toString(16)}`;
}
