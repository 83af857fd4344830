import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadImageUri } from '../../Controller/Files/attachmentFiles';
import { selectIsOnline } from '../../Redux/selectors';

/**
 * Returns `{ uri, error, reloadImage }` for an image attachment, with neither `uri`
 * nor `error` while it loads. It loads again when a lost connection returns.
 */
export const useImageUri = (
  { id, ticketId, uploadState },
  { isThumbnail = false } = {},
) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState({});
  // A recycled row still holds the result for its previous attachment.
  const { uri, error } = result.id === id ? result : {};

  const reloadImage = () => {
    setResult({});
    setReloadCount(count => count + 1);
  };

  const reloadIfUnreachable = useEffectEvent(() => {
    if (error?.code === 'unreachable') {
      reloadImage();
    }
  });

  // The local copy moves when `uploadState` changes.
  useEffect(() => {
    let isCurrent = true;
    dispatch(loadImageUri({ id, ticketId }, { isThumbnail })).then(
      loadedUri => isCurrent && setResult({ id, uri: loadedUri }),
      loadError => isCurrent && setResult({ id, error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, ticketId, isThumbnail, uploadState, reloadCount]);

  useEffect(() => {
    if (isOnline) {
      reloadIfUnreachable();
    }
  }, [isOnline]);

  return { uri, error, reloadImage };
};
