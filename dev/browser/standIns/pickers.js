import {
  createPhotoName,
  isPhotoType,
} from '../../../device/photos/photoFormat';
import { compressPhoto, createPickedFile } from './pickedFiles';

const ACCEPT_BY_KIND = { any: '', csv: '.csv,.txt' };

const showFileChooser = ({ accept, multiple }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const resolveSelection = () => {
      input.remove();
      resolve([...input.files]);
    };
    Object.assign(input, { type: 'file', hidden: true, accept, multiple });
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });

export const photoLibrary = {
  pickPhotos: async () => {
    const files = await showFileChooser({ accept: 'image/*', multiple: true });
    return Promise.all(
      files.map((file, index) => compressPhoto(file, createPhotoName(index))),
    );
  },
};

export const documentPicker = {
  pickFiles: async ({ kind = 'any', allowsMultiple = true } = {}) => {
    const files = await showFileChooser({
      accept: ACCEPT_BY_KIND[kind],
      multiple: allowsMultiple,
    });
    return Promise.all(
      files.map(file =>
        isPhotoType(file.type)
          ? compressPhoto(file, file.name)
          : createPickedFile(file, file.name),
      ),
    );
  },
};
