const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/i;

/** Builds the `config` service. Throws if `serverUrl` is set and is not HTTPS. */
export const createConfig = ({ serverUrl, deviceName }) => {
  if (!serverUrl) {
    return { serverUrl: null, deviceName };
  }
  if (!HTTPS_URL_PATTERN.test(serverUrl)) {
    throw new Error(
      `serverUrl in app.json must be an https:// URL or null, got "${serverUrl}"`,
    );
  }
  return { serverUrl: serverUrl.replace(/\/+$/, ''), deviceName };
};
