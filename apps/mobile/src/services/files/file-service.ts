export interface TextFile {
  name: string;
  text: string;
}

export interface BinaryFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type FilePickResult<File = TextFile> =
  { status: 'picked'; file: File } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  /** Opens the system's file picker. */
  pickBinaryFile: (limits: { maxByteCount: number }) => Promise<FilePickResult<BinaryFile>>;
  /** Opens the system's file picker and decodes the file as UTF-8, UTF-16 or Latin-1. */
  pickTextFile: (limits: { maxByteCount: number }) => Promise<FilePickResult>;
  /** Opens the share sheet on a phone and starts a download in a browser. */
  saveCsvFile: (file: TextFile) => Promise<void>;
}
