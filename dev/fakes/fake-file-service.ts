import type {
  FilePickResult,
  FileService,
  TextFile,
} from '@sdc/mobile/src/services/files/file-service';

export interface FakeFileService extends FileService {
  /** The results of the next picks; without one, the user cancels. */
  pickResults: FilePickResult[];
  savedFiles: TextFile[];
}

export function createFakeFileService(): FakeFileService {
  const pickResults: FilePickResult[] = [];
  const savedFiles: TextFile[] = [];
  return {
    pickResults,
    savedFiles,
    pickTextFile: () => Promise.resolve(pickResults.shift() ?? { status: 'cancelled' }),
    saveCsvFile(file) {
      savedFiles.push(file);
      return Promise.resolve();
    },
  };
}
