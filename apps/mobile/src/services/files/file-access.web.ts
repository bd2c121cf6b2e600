import type { DocumentPickerAsset } from 'expo-document-picker';
import type { TextFile } from './file-service';

/** A browser reads the object URL some time after the click and reports no completion. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function openPickedFile({ name, file }: DocumentPickerAsset): Blob {
  if (file === undefined) throw new Error(`The picker returned no File object: name=${name}`);
  return file;
}

export function deletePickedCopy({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}

export function exportCsvFile({ name, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return Promise.resolve();
}
