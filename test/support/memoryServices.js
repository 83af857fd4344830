function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async valuesByKey =>
      Object.entries(valuesByKey).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

function createMemoryKeychain() {
  let storedToken = null;
  return {
    getRefreshToken: async () => storedToken,
    async setRefreshToken(refreshToken) {
      storedToken = refreshToken;
    },
    async clearRefreshToken() {
      storedToken = null;
    },
  };
}

/** A stored file's URI is its relative name, and a picked file's content is its `path`. */
function createMemoryFiles(httpAdapter) {
  const contents = new Map();
  const listNames = directory =>
    [...contents.keys()].filter(name => name.startsWith(`${directory}/`));

  return {
    async importFile(sourcePath, relativeName) {
      contents.set(relativeName, contents.get(sourcePath) ?? sourcePath);
    },
    hasFile: async relativeName => contents.has(relativeName),
    getUri: async relativeName => relativeName,
    listFiles: async directory =>
      listNames(directory).map((relativeName, index) => ({
        relativeName,
        sizeBytes: contents.get(relativeName).length,
        modifiedAtMs: index,
      })),
    removeFile: async relativeName => contents.delete(relativeName),
    removeDirectory: async directory =>
      listNames(directory).forEach(name => contents.delete(name)),
    async uploadFile({ relativeName, url, method, headers }) {
      const data = contents.get(relativeName);
      const response = await httpAdapter({ url, method, headers, data });
      return { ...response, body: response.data };
    },
  };
}

/** The services that hold a phone's data, in memory. `httpAdapter` also carries the uploads. */
export function createMemoryServices(httpAdapter) {
  return {
    config: { serverUrl: 'https://jobs.example', deviceName: 'Test phone' },
    httpAdapter,
    storage: createMemoryStorage(),
    keychain: createMemoryKeychain(),
    files: createMemoryFiles(httpAdapter),
  };
}

/** A PickedFile whose content is its name. */
export function buildPickedFile(fileName) {
  return {
    path: fileName,
    fileName,
    mimeType: 'text/plain',
    sizeBytes: fileName.length,
  };
}
