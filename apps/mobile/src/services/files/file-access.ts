import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from './file-service';

// Expo's polyfill decodes only UTF-8, which is not enough for a picked file.
globalThis.TextDecoder = TextDecoder;

export function openPickedFile({ uri }: DocumentPickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> {
  return new File(uri);
}

/** The picker copies the file to the app's cache, where its device codes would outlast sign-out. */
export function deletePickedCopy({ uri }: DocumentPickerAsset): void {
  new File(uri).delete();
}

export async function exportCsvFile({ name, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
