import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createOnlineBoard, NODE_ID } from './support/test-board';

describe('writes and reports', () => {
  it.for([
    ['{"Cycles":4.0}', []],
    ['{"Cycles":2147483648}', []],
    ['{"Cycles":99}', ['{"Cycles":99}']],
    ['{"Mode":"Unlisted"}', ['{"Mode":"Unlisted"}']],
    ['{"Frost limit":3}', ['{"Frost limit":3.00000}']],
    ['{"Frost limit":1234.56}', ['{"Frost limit":1234.56006}']],
    ['{"Water now":true}', ['{"Run count":1}']],
  ])('answers the write %s with %j', async ([values, expectedReports]) => {
    const { sendWrite } = await createOnlineBoard({ model: 'all-controls' });
    const wrapValues = (text) => `{"Irrigation":${text}}`;
    expect(await sendWrite(wrapValues(values))).toEqual(expectedReports.map(wrapValues));
  });

  it('stays online and reports valid JSON for any value of any param', async () => {
    const { board, sendWrite } = await createOnlineBoard({ model: 'all-controls' });
    const addresses = ['Irrigation', 'Time', 'Schedule', 'Scenes'].flatMap((deviceName) =>
      board.node.getDevice(deviceName).definition.params.map(({ name }) => [deviceName, name]),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...addresses),
        fc.jsonValue(),
        async ([deviceName, paramName], value) => {
          for (const report of await sendWrite({ [deviceName]: { [paramName]: value } })) {
            expect(Object.keys(JSON.parse(report))).toEqual([deviceName]);
          }
        },
      ),
    );
    expect(board.getStatus()).toBe('online');
  });

  it('sends the echo before the PUBACK', async () => {
    const { broker } = await createOnlineBoard();
    await broker.sendMessage(`node/${NODE_ID}/params/remote`, '{"Light":{"Hue":1}}');
    expect(broker.packets.map(({ cmd }) => cmd)).toEqual(['publish', 'puback']);
  });

  it('accepts 0 for a bool, prints nan and omits the rule prefix on old firmware', async () => {
    const { board, broker, sendWrite } = await createOnlineBoard({
      model: 'multi-device',
      profile: 'esp-idf-4',
    });
    expect(await sendWrite({ Switch: { Power: 0 } })).toEqual(['{"Switch":{"Power":false}}']);

    board.node.reportValue('Temperature Sensor', 'Temperature', NaN);
    expect(broker.takeMessages().at(-1)).toEqual({
      topic: `node/${NODE_ID}/params/local`,
      payload: '{"Temperature Sensor":{"Temperature":nan}}',
    });
  });

  it('neither unescapes nor escapes strings on old firmware', async () => {
    const { board, sendWrite, takePayloads } = await createOnlineBoard({ profile: 'arduino' });
    await sendWrite({ Light: { Name: String.raw`a"b\c` } });
    expect(board.getParamValue('Light', 'Name')).toBe(String.raw`a\"b\\c`);

    board.node.reportValue('Light', 'Name', 'say "hi"');
    expect(takePayloads()).toEqual(['{"Light":{"Name":"say "hi""}}']);
  });

  it('applies a write without a report if the sketch omits it', async () => {
    const firmware = { omitsWriteReports: true };
    const { board, sendWrite } = await createOnlineBoard({ model: 'switch', firmware });
    expect(await sendWrite({ Switch: { Power: false } })).toEqual([]);
    expect(board.getParamValue('Switch', 'Power')).toBe(false);
  });

  it('truncates an alert to 100 bytes and does not escape it', async () => {
    const { board, takePayloads } = await createOnlineBoard();
    board.node.raiseAlert(`2" ${'x'.repeat(200)}`);
    expect(takePayloads('alert')).toEqual([`{"esp.alert.str":"2" ${'x'.repeat(97)}"}`]);
  });

  it('publishes a simple time series sample', async () => {
    const { board, takePayloads } = await createOnlineBoard({ model: 'all-controls' });
    board.node.reportValue('Irrigation', 'Soil moisture', 40);
    expect(takePayloads('simple_tsdata')).toEqual([
      '{"name":"Irrigation.Soil moisture","dt":"float","t":1803859200,"v":40.00000}',
    ]);
  });

  it('applies writes but loses their reports once the publish budget is spent', async () => {
    const { board, sendWrite, takePayloads, advanceTime } = await createOnlineBoard();
    for (let pressIndex = 0; pressIndex < 120; pressIndex += 1) board.pressButton();
    // The poll, the config and the initial values took 3 of the 100 tokens.
    expect(takePayloads()).toHaveLength(97);
    expect(await sendWrite({ Light: { Hue: 1 } })).toEqual([]);
    expect(board.getParamValue('Light', 'Hue')).toBe(1);

    // The OTA request takes the first new token.
    await advanceTime(10_000);
    expect(await sendWrite({ Light: { Saturation: 2 } })).toEqual(['{"Light":{"Saturation":2}}']);
    expect(await sendWrite({ Light: { Saturation: 3 } })).toEqual([]);
  });

  it('repeats an unacknowledged report after 1 s', async () => {
    const { board, broker } = await createOnlineBoard();
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    broker.isAcknowledging = false;
    board.pressButton();
    vi.advanceTimersByTime(1000);

    const [original] = broker.packets;
    expect(broker.packets).toEqual([original, { ...original, dup: true }]);
  });
});

describe('power, connectivity and resets', () => {
  it('stops responding on power loss, without closing the socket', async () => {
    const { board, broker } = await createOnlineBoard();
    board.setPower(false);
    await broker.sendMessage(`node/${NODE_ID}/params/remote`, '{}');
    expect(broker.packets).toEqual([]);
    expect(broker.socket).toMatchObject({ destroyed: false, writableEnded: false });
  });

  it('keeps only persistent params across a reboot', async () => {
    const { sendWrite, takePayloads, advanceTime } = await createOnlineBoard({
      delays: { systemActionMs: 2000 },
    });
    await sendWrite({ Light: { Name: 'Desk', Brightness: 90 }, System: { Reboot: true } });
    await advanceTime(2000);
    const [values] = takePayloads('params/local/init');
    expect(JSON.parse(values).Light).toMatchObject({ Name: 'Desk', Brightness: 25 });
  });

  it.for([
    [29_000, ['{"Light":{"Power":false}}']],
    [30_000, []],
  ])(
    'after %i ms without internet, delivers the reports %j',
    async ([outageMs, expectedReports]) => {
      const { board, takePayloads, advanceTime } = await createOnlineBoard();
      board.setInternetAccess(false);
      board.pressButton();
      await advanceTime(outageMs);
      board.setInternetAccess(true);
      await advanceTime(0);
      expect(takePayloads()).toEqual(expectedReports);
    },
  );

  it('disconnects on a Wi-Fi reset, sends no reset report and keeps its name', async () => {
    const { board, broker, sendWrite, takePayloads, advanceTime } = await createOnlineBoard();
    await sendWrite({ Light: { Name: 'Desk' } });
    board.resetWifi();
    await advanceTime(0);
    expect(broker.packets.at(-1).cmd).toBe('disconnect');
    expect(takePayloads('user/mapping')).toEqual([]);
    expect([board.getStatus(), board.getParamValue('Light', 'Name')]).toEqual([
      'provisioning',
      'Desk',
    ]);
  });

  it.for([
    ['esp-idf', []],
    ['arduino', ['esp-rmaker']],
  ])(
    'after an offline factory reset, %s firmware reports the user ids %j',
    async ([profile, expectedUserIds]) => {
      const { board, takePayloads, advanceTime } = await createOnlineBoard({ profile });
      const { wifi } = board.flash.nvs;
      board.setInternetAccess(false);
      board.resetToFactory();
      await advanceTime(0);
      expect([board.getStatus(), board.flash.credentials.nodeId]).toEqual([
        'provisioning',
        NODE_ID,
      ]);

      board.setInternetAccess(true);
      board.writeFlash({ nvs: { ...board.flash.nvs, wifi } });
      await advanceTime(0);
      expect(takePayloads('user/mapping').map((text) => JSON.parse(text).user_id)).toEqual(
        expectedUserIds,
      );
    },
  );
});
