export interface TextFile {
  name: string;
  text: string;
}

export type FilePickResult =
  { status: 'picked'; file: TextFile } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FileService {
  /** Opens the system's file picker and decodes the file as UTF-8, UTF-16 or Latin-1. */
  pickTextFile: (limits: { maxByteCount: number }) => Promise<FilePickResult>;
  /** Opens the share sheet on a phone and starts a download in a browser. */
  saveCsvFile: (file: TextFile) => Promise<void>;
}
