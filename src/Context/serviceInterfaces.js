/**
 * The services that an entry point hands to `App`, each with its required
 * members. Methods return promises unless stated otherwise.
 *
 * A PickedFile is `{ path, fileName, mimeType, sizeBytes }`. Its `path` is a
 * temporary URI that <Image> and `files.importFile` accept. A photo is always an
 * upright JPEG with a long edge of at most 1600 px and no location data.
 */
const SERVICE_INTERFACES = {
  /** Values: the build's HTTPS `serverUrl` or null, and `deviceName`. */
  config: ['serverUrl', 'deviceName'],

  /** The `adapter` option of axios: an adapter's name, or a function. */
  httpAdapter: [],

  /**
   * Persistent strings of any length; calls run in the order they were made.
   * `getMany(keys)` maps a missing key to null. `setMany(valuesByKey)` and
   * `removeMany(keys)` are atomic for up to 999 keys, counting a value once per
   * 250,000 characters. A larger call is applied in batches of whole values.
   */
  storage: ['getAllKeys', 'getMany', 'setMany', 'removeMany'],

  /** `getRefreshToken()` resolves to null when no token is stored. */
  keychain: ['getRefreshToken', 'setRefreshToken', 'clearRefreshToken'],

  /**
   * `subscribe(healthUrl, listener)` synchronously returns an unsubscribe
   * function, and replaces any earlier subscription. `listener(isOnline)` tells
   * whether our server answers, and may receive the same value repeatedly.
   */
  connectivity: ['subscribe'],

  /**
   * The PushService. Its methods are synchronous.
   * - `register(token, { serverUrl, getAccessToken })` shows the notifications
   *   of the installation `token`, each once, and returns
   *   `{ reconnect, unregister }`. `reconnect()` opens a new connection at once.
   * - `onMessage(handler)` reports `{ type: 'notification', notification }`,
   *   `{ type: 'nudge', ticketIds }`, which has no `ticketIds` when anything may
   *   have changed, `{ type: 'connected' }` and `{ type: 'disconnected' }`.
   * - `onOpen(handler)` reports a tapped notification's `{ id, type, ticketId }`,
   *   including the one that started the app.
   * Both return an unsubscribe function.
   */
  push: ['register', 'onMessage', 'onOpen'],

  /** Whether the system lets the app show notifications, and its screen to change that. */
  notifier: ['hasPermission', 'openSettings'],

  /**
   * The app's private files, by `relativeName`, such as `uploads/<id>`.
   * - `importFile(sourcePath, relativeName)` copies in a PickedFile's `path`, or
   *   a stored file's URI.
   * - `getUri(relativeName)` resolves to a URI for <Image>.
   * - `listFiles(directory)` resolves to its direct children, as
   *   `[{ relativeName, sizeBytes, modifiedAtMs }]`.
   * - `removeFile(relativeName)` and `removeDirectory(directory)` accept a name
   *   that doesn't exist.
   * - `uploadFile({ relativeName, url, method, headers, onProgress })` calls
   *   `onProgress` with 0 to 1, and `downloadFile({ url, headers, relativeName })`
   *   stores only a complete 2xx body from our server. Both resolve to
   *   `{ status, headers, body }` for every HTTP status, with lower-case header
   *   names and `body` as text (empty for a 2xx download), and reject on a
   *   network failure or stall. A download that fills the disk rejects with
   *   `error.isStorageFull`.
   * - `openFile({ relativeName, fileName, mimeType })` opens the system viewer,
   *   and rejects if no app handles the file. `shareFile` takes the same
   *   argument and opens the share sheet; cancelling it is not an error.
   */
  files: [
    'importFile',
    'hasFile',
    'getUri',
    'listFiles',
    'removeFile',
    'removeDirectory',
    'uploadFile',
    'downloadFile',
    'openFile',
    'shareFile',
  ],

  /**
   * `requestPermission()` resolves to 'granted', 'refused' or 'unavailable'.
   * `hasPermission()` never prompts, and `openSettings()` opens the app's page in
   * the system settings.
   * `<Preview ref flashMode style onReady onError />` takes a `flashMode` of
   * 'off', 'on' or 'auto'. After `onReady({ hasFlash })`,
   * `ref.current.capturePhoto()` resolves to a PickedFile.
   */
  camera: ['requestPermission', 'hasPermission', 'openSettings', 'Preview'],

  /** `pickPhotos()` resolves to PickedFiles, or to [] when cancelled. */
  photoLibrary: ['pickPhotos'],

  /**
   * `pickFiles({ kind = 'any', allowsMultiple = true })`, where `kind` may also
   * be 'csv', resolves to PickedFiles, or to [] when cancelled.
   */
  documentPicker: ['pickFiles'],

  /** The system's picker, as a component. device/DateTimePicker.js has its props. */
  DateTimePicker: [],

  /**
   * A component with the props and ref methods of react-native-pell-rich-editor
   * that Control/RichTextEditor.js and Hooks/useRichTextEditor.js use.
   */
  RichEditor: [],
};

/** Throws an error that names every service or member missing from `services`. */
export const assertServices = services => {
  const missingNames = Object.entries(SERVICE_INTERFACES).flatMap(
    ([serviceName, memberNames]) => {
      const service = services?.[serviceName];
      if (!service) {
        return [serviceName];
      }
      return memberNames
        .filter(memberName => service[memberName] === undefined)
        .map(memberName => `${serviceName}.${memberName}`);
    },
  );
  if (missingNames.length > 0) {
    throw new Error(`services is missing ${missingNames.join(', ')}`);
  }
};
