import { DOCUMENT_MIME_TYPES } from '@dockmile/domain/document';

import type { LocalFile } from '@/services/picker';

import type { ChooseFiles } from '../fakes/picker';

/** The browser's file dialog stands in for the camera, the gallery and the file picker. */
export const chooseBrowserFiles: ChooseFiles = (source) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = source === 'files' ? DOCUMENT_MIME_TYPES.join() : 'image/jpeg,image/png';
    input.multiple = source !== 'camera';
    input.onchange = () => resolve([...(input.files ?? [])].map(convertToLocalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });

function convertToLocalFile(file: File): LocalFile {
  const mime = DOCUMENT_MIME_TYPES.find((type) => type === file.type) ?? 'image/jpeg';
  return { uri: URL.createObjectURL(file), mime };
}
