// Cache Storage stands in for the documents directory: it survives a reload.
const CACHE_NAME = 'kelpie-files';
const MODIFIED_AT_HEADER = 'modified-at-ms';

const objectUrlsByName = new Map();

const openCache = () => caches.open(CACHE_NAME);

const getCacheKey = relativeName => `/${encodeURIComponent(relativeName)}`;

const findEntry = async relativeName =>
  (await openCache()).match(getCacheKey(relativeName));

const listDescendantNames = async directory => {
  const requests = await (await openCache()).keys();
  return requests
    .map(request => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter(relativeName => relativeName.startsWith(`${directory}/`));
};

const revokeUri = relativeName => {
  URL.revokeObjectURL(objectUrlsByName.get(relativeName));
  objectUrlsByName.delete(relativeName);
};

export const readBlob = async relativeName => {
  const entry = await findEntry(relativeName);
  if (!entry) {
    throw new Error(`No such file: "${relativeName}"`);
  }
  return entry.blob();
};

export const writeBlob = async (relativeName, blob) => {
  const entry = new Response(blob, {
    headers: { [MODIFIED_AT_HEADER]: Date.now() },
  });
  await (await openCache()).put(getCacheKey(relativeName), entry);
  revokeUri(relativeName);
};

const describeFile = async relativeName => ({
  relativeName,
  sizeBytes: (await readBlob(relativeName)).size,
  modifiedAtMs: Number(
    (await findEntry(relativeName)).headers.get(MODIFIED_AT_HEADER),
  ),
});

const removeFile = async relativeName => {
  await (await openCache()).delete(getCacheKey(relativeName));
  revokeUri(relativeName);
};

export const fileStore = {
  importFile: async (sourcePath, relativeName) =>
    writeBlob(relativeName, await (await fetch(sourcePath)).blob()),

  hasFile: async relativeName => Boolean(await findEntry(relativeName)),

  getUri: async relativeName => {
    if (!objectUrlsByName.has(relativeName)) {
      const blob = await readBlob(relativeName);
      objectUrlsByName.set(relativeName, URL.createObjectURL(blob));
    }
    return objectUrlsByName.get(relativeName);
  },

  listFiles: async directory => {
    const childNames = (await listDescendantNames(directory)).filter(
      relativeName => relativeName.lastIndexOf('/') === directory.length,
    );
    return Promise.all(childNames.map(describeFile));
  },

  removeFile,

  removeDirectory: async directory => {
    await Promise.all((await listDescendantNames(directory)).map(removeFile));
  },
};
