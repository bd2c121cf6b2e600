import { ensureString } from 'ensure-string';
import { getDocumentAsync } from 'expo-document-picker';
import { deletePickedCopy, exportCsvFile, openPickedFile } from './file-access';
import type { FileService } from './file-service';

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** `name` may contain a device name, which must not select a directory or hide the file. */
function sanitizeFileName(name: string): string {
  return name.replace(/[^\p{L}\p{N} ._-]+|^\.+/gu, '_');
}

const pickBinaryFile: FileService['pickBinaryFile'] = async ({ maxByteCount }) => {
  // No type filter: file providers disagree on the media types of CSV and firmware files.
  const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return { status: 'cancelled' };
  try {
    const file = openPickedFile(asset);
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', file: { name: asset.name, bytes } };
  } finally {
    deletePickedCopy(asset);
  }
};

export function createFileService(): FileService {
  return {
    pickBinaryFile,
    async pickTextFile(limits) {
      const result = await pickBinaryFile(limits);
      if (result.status !== 'picked') return result;
      const { name, bytes } = result.file;
      // Decodes what spreadsheets save: UTF-8, UTF-16 with a byte order mark, and Latin-1.
      return { status: 'picked', file: { name, text: ensureString(bytes) } };
    },
    saveCsvFile: ({ name, text }) =>
      exportCsvFile({
        name: sanitizeFileName(name),
        text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
      }),
  };
}
