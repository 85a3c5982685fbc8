import type { PhotoResult } from './pickPhoto';

/** The library's own browser support gives neither the file nor its size. */
export function pickPhoto(): Promise<PhotoResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari on an iPhone turns HEIC into JPEG when HEIC is not on this list.
  input.accept = 'image/jpeg,image/png,image/webp';

  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      if (!file) {
        return resolve({ status: 'cancelled' });
      }
      const previewUri = URL.createObjectURL(file);
      resolve({ status: 'picked', photo: { file, sizeBytes: file.size, previewUri } });
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}
