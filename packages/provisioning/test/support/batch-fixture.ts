import { BatchQueue } from '../../src';
import { FakeDevice } from './fake-device';
import { FakeEnvironment } from './fake-environment';
import { buildCredentials, installFakeClock } from './provisioning-flow';

export function createBatch(deviceOverrides, settings = {}) {
  installFakeClock();
  const devices = deviceOverrides.map(
    (overrides, index) => new FakeDevice({ name: `PROV_${index + 1}`, ...overrides }),
  );
  const environment = new FakeEnvironment(devices);
  const queue = new BatchQueue(environment.dependencies, {
    credentials: buildCredentials(),
    namePattern: '',
    firstSequenceNumber: 1,
    room: '',
    ...settings,
  });
  for (const device of devices) queue.addTarget(device.target);
  const getResults = () => queue.getSnapshot().rows.map((row) => row.errorCode ?? row.status);
  return { queue, devices, environment, getResults };
}
