import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { sendImportFile } from '../../Controller/Import/sendImportFile';
import { generateId } from '../../Core/generateId';
import { useServices } from '../../Hooks/useServices';

/**
 * The steps of importing a file of `kind`. `preview` is `{ request, report }`,
 * `result` is the import's report, and `transfer` is `{ file, isPreview, progress }`
 * while a request runs.
 */
export const useImport = kind => {
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const [transfer, setTransfer] = useState(null);
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);
  const [failure, setFailure] = useState(null);

  /** Resolves to the server's report, or to null after a failure. */
  const sendRequest = async (request, isPreview) => {
    const { file } = request;
    // A progress event can arrive after the response.
    const onProgress = progress =>
      setTransfer(current => current && { ...current, progress });

    setFailure(null);
    setTransfer({ file, isPreview, progress: 0 });
    try {
      return await dispatch(
        sendImportFile({ ...request, path: kind.path, isPreview, onProgress }),
      );
    } catch ({ message }) {
      const title = isPreview
        ? `Couldn’t check ${file.fileName}`
        : 'Couldn’t finish the import';
      setFailure({ title, message });
      return null;
    } finally {
      setTransfer(null);
    }
  };

  const loadPreview = async (file, pricesIncludeGst) => {
    // With one key, an import that is retried after a timeout reports its first result.
    const request = { file, pricesIncludeGst, idempotencyKey: generateId() };
    const report = await sendRequest(request, true);
    if (report) {
      setPreview({ request, report });
    }
  };

  const chooseFile = async () => {
    const [file] = await documentPicker
      .pickFiles({ kind: 'csv', allowsMultiple: false })
      .catch(cause => {
        throw new Error(
          'That file couldn’t be read. Check that it opens on this phone',
          { cause },
        );
      });
    if (file) {
      setPreview(null);
      await loadPreview(file, false);
    }
  };

  return {
    transfer,
    preview,
    result,
    failure,
    chooseFile,
    setPricesIncludeGst: value => loadPreview(preview.request.file, value),
    confirmImport: async () =>
      setResult(await sendRequest(preview.request, false)),
    resetImport: () => {
      setPreview(null);
      setResult(null);
      setFailure(null);
    },
  };
};
