import { execa } from 'execa';
import { beforeAll, describe, expect, it } from 'vitest';

const APP_DIRECTORY = new URL('../../../apps/mobile', import.meta.url);

let ios;
let android;

beforeAll(async () => {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ ios, android } = JSON.parse(stdout)._internal.modResults);
});

describe('iOS', () => {
  it('has its own usage description for each capability that the app uses, and no other', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(descriptions.map(([key]) => key).sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSBluetoothPeripheralUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    for (const [, text] of descriptions) expect(text).not.toMatch(/PRODUCT_NAME|Expo/);
  });

  it('may join a hotspot, read its SSID and receive push notifications', () => {
    expect(ios.entitlements).toMatchObject({
      'com.apple.developer.networking.HotspotConfiguration': true,
      'com.apple.developer.networking.wifi-info': true,
      'aps-environment': expect.any(String),
    });
  });

  it('uses the scene life cycle, without which a build with Xcode 27 crashes at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  it('allows plain HTTP only on the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android', () => {
  function findPermission(name) {
    return android.manifest.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    )?.$;
  }

  it.each([
    'CAMERA',
    'BLUETOOTH_CONNECT',
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'NEARBY_WIFI_DEVICES',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_STATE',
    'CHANGE_NETWORK_STATE',
  ])('declares %s for every API level', (name) => {
    expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
  });

  it('scans for Bluetooth devices without location', () => {
    expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
  });

  it('has no microphone or background location permission', () => {
    expect(findPermission('RECORD_AUDIO')['tools:node']).toBe('remove');
    expect(findPermission('ACCESS_BACKGROUND_LOCATION')).toBeUndefined();
  });

  it('allows plain HTTP, for the hotspot and a server on the LAN', () => {
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  it('requires API level 26, for the java.util.Base64 of the provisioning module', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });
});
