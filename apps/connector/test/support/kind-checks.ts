import { expect } from 'vitest';
import { KIND_CASES, REACHABLE } from './kind-cases';

/** Each request of the Matter controller listens to one AbortSignal, and Node warns above 10. */
const CONCURRENT_DEVICE_COUNT = 6;

function listAdapterViews(kindCase, { homeAssistant, controller }) {
  const { entity, options: [stateOption, option] = [], command, states } = kindCase.homeAssistant;
  const views = [
    {
      states,
      readState: () => homeAssistant.readState(entity, stateOption),
      readAvailability: () => homeAssistant.findEntity(entity)?.isAvailable,
      sendCommand: command && (() => homeAssistant.sendCommand(entity, command, { option })),
    },
  ];
  if (controller && kindCase.matter) {
    const { label = kindCase.device, attribute, request, states } = kindCase.matter;
    views.push({
      states,
      readState: () => controller.readAttribute(label, attribute),
      readAvailability: () => controller.readAttribute(label, REACHABLE),
      sendCommand: request && (() => controller.sendRequest(label, ...request)),
    });
  }
  return views;
}

async function checkCase(kindCase, device, clients) {
  const { param, values } = kindCase;
  const options = { message: `device=${kindCase.device}, param=${param}` };
  const views = listAdapterViews(kindCase, clients);
  for (const { states, readState, readAvailability, sendCommand } of views) {
    await expect.poll(readAvailability, options).toBe(true);
    device.reportValue(param, values[0]);
    await expect.poll(readState, options).toEqual(states[0]);
    await (sendCommand ? sendCommand() : device.reportValue(param, values[1]));
    await expect.poll(() => device.readValue(param), options).toBe(values[1]);
    await expect.poll(readState, options).toEqual(states[1]);
  }
}

/** Checks reports and commands of every device, with Home Assistant and any Matter controller. */
export async function checkAllKinds({ devices }, clients) {
  const sharedIterator = Object.entries(devices).values();
  await Promise.all(
    Array.from({ length: CONCURRENT_DEVICE_COUNT }, async () => {
      for (const [name, device] of sharedIterator) {
        const cases = KIND_CASES.filter((kindCase) => kindCase.device === name);
        expect(cases, `cases of device=${name}`).not.toEqual([]);
        for (const kindCase of cases) await checkCase(kindCase, device, clients);
      }
    }),
  );
}
