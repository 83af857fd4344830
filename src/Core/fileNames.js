/** The relative name of a copy of a server file, which sign-out removes. */
export const getCachedFileName = ({ prefixes }, cacheKey) =>
  prefixes.cachedFile + cacheKey;

/** The relative name of a queued file, which stays until it is sent or discarded. */
export const getUploadFileName = ({ prefixes }, attachmentId) =>
  `${prefixes.uploadDirectory}/${attachmentId}`;
