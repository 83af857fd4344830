import { useDispatch } from 'react-redux';
import { queueAttachment } from '../../Controller/Files/uploads';
import { useServices } from '../../Hooks/useServices';
import { formatCount } from '@kelpie/rules/formatCount';
import { showErrorToast, showSuccessToast } from '../../Utils/toast';

/** The ways to attach to the ticket `ticketId`. Each reports its outcome in a toast. */
export const useAttachFiles = ticketId => {
  const dispatch = useDispatch();
  const { photoLibrary, documentPicker } = useServices();

  /** Queues each PickedFile, and resolves to those that were refused. */
  const attachFiles = async (pickedFiles, noun) => {
    const failures = [];
    for (const pickedFile of pickedFiles) {
      try {
        await dispatch(queueAttachment(ticketId, pickedFile));
      } catch (error) {
        failures.push({ pickedFile, message: error.message });
      }
    }

    if (failures.length > 0) {
      const messages = new Set(failures.map(({ message }) => message));
      showErrorToast(
        `${formatCount(failures.length, noun)} not attached`,
        [...messages].join('\n'),
      );
    } else {
      showSuccessToast(`${formatCount(pickedFiles.length, noun)} attached`);
    }
    return failures.map(({ pickedFile }) => pickedFile);
  };

  /** Resolves to whether anything was attached. */
  const attachFromPicker = async (pickFiles, noun) => {
    const pickedFiles = await pickFiles().catch(() => {
      showErrorToast(
        'Nothing was attached',
        `A ${noun} couldn’t be read. Check that it opens on this phone, and that the phone has free space`,
      );
      return [];
    });
    if (pickedFiles.length === 0) {
      return false;
    }
    const refusedFiles = await attachFiles(pickedFiles, noun);
    return refusedFiles.length < pickedFiles.length;
  };

  return {
    attachPhotos: photos => attachFiles(photos, 'photo'),
    choosePhotos: () => attachFromPicker(photoLibrary.pickPhotos, 'photo'),
    chooseFiles: () => attachFromPicker(documentPicker.pickFiles, 'file'),
  };
};
