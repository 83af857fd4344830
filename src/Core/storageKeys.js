// Raising this discards every phone's cache, which the next sync refills.
const CACHE_VERSION = 1;

/** Settings of the installation, such as the server's address and the theme. */
export const DEVICE_PREFIX = 'device/';

/** Copies of server data, removed at sign-out. */
export const CACHE_PREFIX = 'cache/';

/** The `files` service's directory for copies of server files, removed at sign-out. */
export const FILE_CACHE_DIRECTORY = 'cache';

/** The prefixes of one user's record keys and file names. Those under work/ outlive a sign-out. */
export function getUserPrefixes(userId) {
  const cache = `${CACHE_PREFIX}v${CACHE_VERSION}/${userId}/`;
  const work = `work/${userId}/`;

  return {
    cache,
    ticket: `${cache}ticket/`,
    list: `${cache}list/`,
    lastSeen: `${cache}lastSeen/`,
    cachedFile: `${FILE_CACHE_DIRECTORY}/${userId}_`,
    outbox: `${work}outbox/`,
    localRecord: `${work}local/`,
    uploadDirectory: `${work}uploads`,
  };
}
