import NetInfo from '@react-native-community/netinfo';
import { parseDeviceList } from '@sdc/provisioning';
import { getDocumentAsync } from 'expo-document-picker';
import { AppState } from 'react-native';
import { createFileService } from '../../src/services/files/create-file-service';
import {
  deletePickedCopy,
  exportCsvFile,
  openPickedFile,
} from '../../src/services/files/file-access';
import { observeLifecycle } from '../../src/services/platform/observe-lifecycle';
import { fc } from '../support/fast-check';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../src/services/files/file-access', () => ({
  ...jest.requireActual('../../src/services/files/file-access'),
  deletePickedCopy: jest.fn(),
  exportCsvFile: jest.fn(),
  openPickedFile: jest.fn(),
}));

describe('observeLifecycle', () => {
  function recordEvents() {
    const events = [];
    observeLifecycle()((event) => events.push(event));
    return events;
  }

  it('ignores the inactive state of a system prompt', () => {
    const events = recordEvents();
    const [, changeAppState] = AppState.addEventListener.mock.lastCall;
    for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'])
      changeAppState(state);
    expect(events).toEqual(['background', 'foreground']);
  });

  it('disables the internet probe and ignores internet reachability and signal strength', () => {
    const events = recordEvents();
    const [changeNetwork] = NetInfo.addEventListener.mock.lastCall;
    const wifi = {
      type: 'wifi',
      isConnected: true,
      details: { ipAddress: '192.168.1.9', strength: 90 },
    };
    changeNetwork(wifi);
    changeNetwork({
      ...wifi,
      isInternetReachable: false,
      details: { ...wifi.details, strength: 20 },
    });
    expect(events).toEqual([]);
    changeNetwork({ ...wifi, details: { ipAddress: '192.168.4.2' } });
    changeNetwork({ type: 'none', isConnected: false, details: null });
    expect(events).toEqual(['networkChanged', 'networkLost']);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('FileService', () => {
  async function pickFile(bytes) {
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'boards.csv' }] });
    const arrayBuffer = async () => Uint8Array.from(bytes).buffer;
    openPickedFile.mockReturnValueOnce({ size: bytes.length, arrayBuffer });
    return (await createFileService().pickTextFile({ maxByteCount: bytes.length })).file;
  }

  beforeEach(() => deletePickedCopy.mockClear());

  it('decodes the same text from every Unicode encoding that a spreadsheet saves', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
        const markedText = `\uFEFF${text}`;
        const encodings = [
          Buffer.from(text),
          Buffer.from(markedText),
          Buffer.from(markedText, 'utf16le'),
          Buffer.from(markedText, 'utf16le').swap16(),
        ];
        for (const bytes of encodings) expect((await pickFile(bytes)).text).toBe(text);
      }),
    );
  });

  it('imports a Latin-1 list', async () => {
    const { text } = await pickFile(Buffer.from('name;pop\nKüche;Café', 'latin1'));
    expect(parseDeviceList(text).targets).toMatchObject([{ name: 'Küche', pop: 'Café' }]);
  });

  it.each([
    [null, 8, { status: 'cancelled' }],
    [[{ name: 'boards.csv' }], 7, { status: 'tooLarge' }],
    [
      [{ name: 'boards.csv' }],
      8,
      { status: 'picked', file: { name: 'boards.csv', text: 'name,pop' } },
    ],
  ])(
    'maps the assets %j with a limit of %d bytes to %j and deletes their copies',
    async (assets, maxByteCount, expectedResult) => {
      const bytes = Uint8Array.from(Buffer.from('name,pop'));
      deletePickedCopy.mockClear();
      getDocumentAsync.mockResolvedValue({ assets });
      openPickedFile.mockReturnValue({ size: bytes.length, arrayBuffer: async () => bytes.buffer });
      expect(await createFileService().pickTextFile({ maxByteCount })).toEqual(expectedResult);
      expect(deletePickedCopy.mock.calls.flat()).toEqual(assets ?? []);
    },
  );

  it.each(['a,b', '\uFEFFa,b'])(
    'saves %j with one byte order mark and a safe name',
    async (text) => {
      await createFileService().saveCsvFile({ name: '../Küche A/B.csv', text });
      expect(exportCsvFile).toHaveBeenLastCalledWith({
        name: '__Küche A_B.csv',
        text: '\uFEFFa,b',
      });
    },
  );
});
