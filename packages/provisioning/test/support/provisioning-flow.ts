import { onTestFinished, vi } from 'vitest';
import { createActor } from 'xstate';
import {
  createWifiFormSchema,
  provisioningMachine,
  selectPrompt,
  selectProvisionSession,
} from '../../src';
import { FakeDevice, WIFI_PASSWORD, WIFI_SSID } from './fake-device';
import { FakeEnvironment } from './fake-environment';

/** Longer than a flow without faults, shorter than any step's timeout. */
export const FLOW_MS = 15_000;
export const STOCK_FIRMWARE = { requiresClaim: true, associationMethod: 'challenge' };

export function buildCredentials(overrides = {}) {
  return createWifiFormSchema(null).parse({
    ssid: WIFI_SSID,
    password: WIFI_PASSWORD,
    ...overrides,
  });
}

export function installFakeClock() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs) {
  return vi.advanceTimersByTimeAsync(durationMs);
}

/** Starts an idle machine beside one fake device, on a simulated clock. */
export function createFlow(deviceOverrides = {}) {
  installFakeClock();
  const device = new FakeDevice(deviceOverrides);
  const environment = new FakeEnvironment([device]);
  const actor = createActor(provisioningMachine, { input: environment.dependencies }).start();

  async function sendEvent(event, durationMs = 0) {
    actor.send(event);
    await advanceClock(durationMs);
  }

  return {
    actor,
    device,
    environment,
    sendEvent,
    getSession: () => selectProvisionSession(actor.getSnapshot()),
    getPrompt: () => selectPrompt(actor.getSnapshot()),
    getContext: () => actor.getSnapshot().context,
    connectDevice: (targetOverrides = {}, durationMs = 0) =>
      sendEvent({ type: 'start', target: { ...device.target, ...targetOverrides } }, durationMs),
    submitCredentials: (overrides = {}, durationMs = FLOW_MS) =>
      sendEvent(
        { type: 'submitCredentials', credentials: buildCredentials(overrides) },
        durationMs,
      ),
    provisionDevice: (durationMs = FLOW_MS) =>
      sendEvent(
        { type: 'start', target: device.target, credentials: buildCredentials() },
        durationMs,
      ),
    retryStep: (durationMs = FLOW_MS) => sendEvent({ type: 'retry' }, durationMs),
  };
}
