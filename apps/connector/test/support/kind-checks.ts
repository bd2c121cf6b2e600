import { expect } from 'vitest';
import { KIND_CASES } from './kind-cases';

function listAdapterViews(kindCase, { homeAssistant, controller }) {
  const { entity, options: [stateOption, option] = [], command, states } = kindCase.homeAssistant;
  const views = [
    {
      states,
      readState: () => homeAssistant.readState(entity, stateOption),
      sendCommand: command && (() => homeAssistant.sendCommand(entity, command, { option })),
    },
  ];
  if (controller && kindCase.matter) {
    const { label = kindCase.device, attribute, request, states } = kindCase.matter;
    views.push({
      states,
      readState: async () =>
        (await controller.readAttribute(label, 'bridgedDeviceBasicInformation.reachable'))
          ? controller.readAttribute(label, attribute)
          : undefined,
      sendCommand: request && (() => controller.sendRequest(label, ...request)),
    });
  }
  return views;
}

async function checkCase(kindCase, device, clients) {
  const { param, values } = kindCase;
  const options = { message: `device=${kindCase.device}, param=${param}` };
  const views = listAdapterViews(kindCase, clients);

  async function expectValue(index) {
    await expect.poll(() => device.readValue(param), options).toBe(values[index]);
    for (const { readState, states } of views) {
      await expect.poll(readState, options).toEqual(states[index]);
    }
  }

  const commands = views.flatMap(({ sendCommand }) => sendCommand ?? []);
  const reportValue = () => device.reportValue(param, values[1]);
  for (const changeValue of commands.length > 0 ? commands : [reportValue]) {
    device.reportValue(param, values[0]);
    await expectValue(0);
    await changeValue();
    await expectValue(1);
  }
}

/** Checks reports and commands of every device, with Home Assistant and any Matter controller. */
export async function checkAllKinds({ devices }, clients) {
  await Promise.all(
    Object.entries(devices).map(async ([name, device]) => {
      const cases = KIND_CASES.filter((kindCase) => kindCase.device === name);
      expect(cases, `cases of device=${name}`).not.toEqual([]);
      for (const kindCase of cases) await checkCase(kindCase, device, clients);
    }),
  );
}
