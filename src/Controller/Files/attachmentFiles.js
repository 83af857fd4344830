import { getAttachmentPath, getThumbnailPath } from '../../API/AttachmentAPI';
import { getCachedFileName, getUploadFileName } from '../../Core/fileNames';
import { cacheServerFile } from './serverFiles';
import { openStoredFile, shareStoredFile } from './storedFiles';

// Both platforms choose a viewer by extension, and a browser would run the scripts in these.
const SCRIPTABLE_EXTENSION =
  /\.([msx]?html?|mht|xht|svgz?|xml|xslt?|webarchive)$/i;

async function findLocalCopy(session, { id }) {
  for (const relativeName of [
    getCachedFileName(session, id),
    getUploadFileName(session, id),
  ]) {
    if (await session.services.files.hasFile(relativeName)) {
      return relativeName;
    }
  }
  return null;
}

/** Resolves to a relative name. A copy on the phone also serves as its own thumbnail. */
const loadAttachment =
  (attachment, { isThumbnail } = {}) =>
  async (dispatch, _getState, { session }) => {
    const source = isThumbnail
      ? {
          path: getThumbnailPath(attachment),
          cacheKey: `${attachment.id}-thumbnail`,
        }
      : { path: getAttachmentPath(attachment), cacheKey: attachment.id };
    return (
      (await findLocalCopy(session, attachment)) ??
      dispatch(cacheServerFile(source))
    );
  };

/** Resolves to a URI for <Image>. `options` is `{ isThumbnail }`. */
export const loadImageUri =
  (attachment, options) =>
  async (dispatch, _getState, { services }) =>
    services.files.getUri(await dispatch(loadAttachment(attachment, options)));

/** Opens an attachment in the phone's viewer. A web page or an SVG opens as its source text. */
export const openAttachment = attachment => async dispatch => {
  const { fileName, mimeType } = attachment;
  const relativeName = await dispatch(loadAttachment(attachment));
  const metadata = SCRIPTABLE_EXTENSION.test(fileName)
    ? { fileName: `${fileName}.txt`, mimeType: 'text/plain' }
    : { fileName, mimeType };
  await dispatch(openStoredFile({ relativeName, ...metadata }));
};

export const shareAttachment = attachment => async dispatch => {
  const { fileName, mimeType } = attachment;
  const relativeName = await dispatch(loadAttachment(attachment));
  await dispatch(shareStoredFile({ relativeName, fileName, mimeType }));
};
