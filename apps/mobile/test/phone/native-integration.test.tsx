import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { SAMPLE_SERVER_INFO } from '@sdc/dev/fakes/fake-server-service';
import { createMemoryStorage } from '@sdc/dev/fakes/memory-storage';
import { OWNER, SAMPLE_PASSWORD, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { loadDeferredModules } from '../../src/deferred';
import { ServerDialog } from '../../src/features/auth/server-dialog';
import { usePushNavigation } from '../../src/features/shell/use-push-navigation';
import { createServices } from '../../src/services/create-services';
import { DateTimeField } from '../../src/ui';
import { ScriptedSocket } from '../services/support/scripted-socket';
import { failRequest, replyJson } from '../services/support/test-client';
import { advanceTimers } from '../support/advance-timers';
import { mockAppState } from '../support/app-state';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

// The services are the released ones. Only native modules and the network are replaced.
jest.mock('expo-secure-store');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-notifications', () =>
  require('jest-mock-extended').mock({ __esModule: true, AndroidImportance: { HIGH: 6 } }),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-ble-manager', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../../src/services/device-connector/create-device-connector', () => ({
  createDeviceConnector: () => ({}),
}));

const REFRESH_TOKEN = 'secret-refresh-token';
const RESPONSE_BY_PATH = {
  '/api/server-info': SAMPLE_SERVER_INFO,
  '/auth/signin': {
    accessToken: 'access',
    refreshToken: REFRESH_TOKEN,
    user: { ...OWNER, pushToken: null },
  },
  '/auth/refresh': { accessToken: 'access' },
};

let changeAppState, keychain, sockets;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
  changeAppState = mockAppState();
  keychain = createMemoryStorage();
  SecureStore.getItemAsync.mockImplementation(keychain.getItem);
  SecureStore.setItemAsync.mockImplementation(keychain.setItem);
  SecureStore.deleteItemAsync.mockImplementation(keychain.removeItem);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  sockets = [];
  globalThis.WebSocket = jest.fn((url) => sockets[sockets.push(new ScriptedSocket(url)) - 1]);
  // Every address redirects to SAMPLE_SERVER_URL, which a phone shows only in `url`.
  globalThis.fetch = jest.fn(async (url) => {
    const { pathname } = new URL(url);
    const response = replyJson(RESPONSE_BY_PATH[pathname] ?? {});
    return Object.defineProperty(response, 'url', { value: SAMPLE_SERVER_URL + pathname });
  });
});

async function launchApp() {
  const services = createServices(loadDeferredModules);
  await advanceTimers(0);
  return services;
}

async function launchSignedInApp() {
  const services = await launchApp();
  await services.serverService.selectServer(SAMPLE_SERVER_URL);
  await services.authService.signIn({ email: OWNER.email, password: SAMPLE_PASSWORD });
  await advanceTimers(0);
  sockets.at(-1).openWithSnapshot();
  await advanceTimers(100);
  return services;
}

describe('choosing a server', () => {
  async function submitAddress(address) {
    const { serverService } = await launchApp();
    await renderWithServices(<ServerDialog onClose={jest.fn()} />, {
      overrideServices: () => ({ serverService }),
    });
    await fillFields({ 'Server address': address });
    await pressButton('Connect');
  }

  const loadServerUrl = async () => (await launchApp()).serverService.state.getState().url;

  it('stores the HTTPS address to which a local address redirects', async () => {
    await submitAddress('192.168.1.20');
    expect(await loadServerUrl()).toBe(SAMPLE_SERVER_URL);
  });

  it("repeats a failed request only after iOS's Local Network prompt", async () => {
    fetch.mockImplementationOnce(failRequest);
    await submitAddress('192.168.1.20');
    changeAppState('inactive');
    await advanceTimers(5000);
    changeAppState('active');
    await advanceTimers(0);
    expect(await loadServerUrl()).toBe(Platform.OS === 'ios' ? SAMPLE_SERVER_URL : null);
  });
});

it('keeps the refresh token only in secure storage, and restores the session from it', async () => {
  await launchSignedInApp();
  const plainItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainItems)).not.toContain(REFRESH_TOKEN);
  expect(JSON.stringify([...keychain.items])).toContain(REFRESH_TOKEN);
  // expo-secure-store rejects other characters.
  for (const key of keychain.items.keys()) expect(key).toMatch(/^[\w.-]+$/);

  const { authService } = await launchApp();
  expect(authService.state.getState()).toMatchObject({
    status: 'signedIn',
    user: { id: OWNER.id },
  });
});

it('replaces the event socket after a period in the background', async () => {
  await launchSignedInApp();
  changeAppState('background');
  await advanceTimers(1000);
  expect(sockets).toHaveLength(1);
  changeAppState('active');
  await advanceTimers(0);
  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it.each([
  ['time', /19:30$/],
  ['date', /2030/],
])(
  'shows a %s by the system settings and changes it in the system picker',
  async (mode, expectedText) => {
    const openAndroidPicker = DateTimePickerAndroid.open;
    const value = new Date(2030, 0, 8, 19, 30);
    const pickedDate = new Date(2030, 0, 9, 7, 15);
    const onValueChange = jest.fn();
    await renderWithServices(<DateTimeField label="End" {...{ mode, value, onValueChange }} />);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressButton(/^End/);
    if (Platform.OS === 'ios') {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, pickedDate);
      await pressButton('Done');
    } else {
      expect(openAndroidPicker).toHaveBeenLastCalledWith(expect.objectContaining({ mode, value }));
      openAndroidPicker.mock.lastCall[0].onValueChange({}, pickedDate);
    }
    expect(onValueChange.mock.calls).toEqual([[pickedDate]]);
  },
);

it('passes an exported file to the share sheet', async () => {
  const write = jest.fn();
  File.mockImplementation((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write,
  }));
  const { fileService } = await launchApp();

  await fileService.saveCsvFile({ name: 'Hall/Lamp.csv', text: 'time,value' });

  expect(write).toHaveBeenCalledWith('\uFEFFtime,value');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Hall_Lamp.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

describe('a tap on a push notification', () => {
  const buildResponse = (type) => ({ notification: { request: { content: { data: { type } } } } });

  function PushNavigation() {
    usePushNavigation();
    return null;
  }

  async function renderPushNavigation() {
    const { pushService } = await launchSignedInApp();
    return renderWithServices(<PushNavigation />, { overrideServices: () => ({ pushService }) });
  }

  it('opens its screen in the running app', async () => {
    const { view } = await renderPushNavigation();
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    act(() => emitResponse(buildResponse('node.alert')));
    await advanceTimers(0);
    expect(view.getPathname()).toBe('/notifications');
  });

  it('opens its screen when it launches the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse('shareRequest.received'),
    );
    const { view } = await renderPushNavigation();
    expect(view.getPathname()).toBe('/sharing-requests');
  });
});
