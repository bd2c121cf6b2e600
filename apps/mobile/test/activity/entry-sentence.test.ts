import { PARAM_TYPES } from '@sdc/contracts';
import { buildActivityEntry } from '@sdc/dev/fakes/feed-builders';
import { buildDevice, buildNode } from '@sdc/dev/fakes/node-builders';
import { buildParam, buildPowerParam, buildSliderParam } from '@sdc/dev/fakes/param-builders';
import { GUEST, OWNER } from '@sdc/dev/fakes/sample-users';
import { buildStandardServices } from '@sdc/dev/fakes/service-builders';
import { describeEntry } from '../../src/features/activity/entry-sentence';
import { fc } from '../support/fast-check';

const TEXT_FIELDS = { dataType: 'string', uiType: 'text' };
const SELF = { userId: OWNER.id, email: OWNER.email };
const OTHER_USER = { userId: GUEST.id, email: GUEST.email };

const NODE = buildNode({
  name: 'Socket',
  devices: [
    buildDevice('Outlet 1', {
      displayName: 'Kettle',
      params: [
        buildPowerParam(true),
        buildParam('Child lock'),
        buildParam('Descale', { uiType: 'trigger' }),
        buildSliderParam('Brightness', { type: PARAM_TYPES.brightness }),
        buildParam('Mode', { dataType: 'string', uiType: 'dropdown', validStrs: ['Eco'] }),
        buildParam('Note', TEXT_FIELDS),
        buildParam('PIN', { ...TEXT_FIELDS, properties: ['write'] }),
        buildParam('Name', { ...TEXT_FIELDS, type: PARAM_TYPES.name }),
        buildParam('Limits', { dataType: 'object', uiType: 'text' }),
      ],
    }),
  ],
  services: buildStandardServices({ scenes: [{ id: 's1', name: 'Breakfast', action: {} }] }),
});

function describeDetail(detail, actor) {
  return describeEntry(buildActivityEntry({ detail, actor }), NODE, OWNER.id);
}

function describeChange(deviceName, param, value, actor = SELF) {
  return describeDetail({ type: 'param.changed', deviceName, param, value }, actor);
}

it.each([
  ['You turned Kettle on', SELF],
  ['guest@example.com turned Kettle on', OTHER_USER],
  ['A deleted user turned Kettle on', { ...OTHER_USER, email: null }],
  ['Kettle was turned on at the device', null],
])('names the actor: %s', (expectedSentence, actor) => {
  expect(describeChange('Outlet 1', 'Power', true, actor)).toBe(expectedSentence);
});

it.each([
  ['Your token “Tea” turned Kettle on', 'apiToken', SELF],
  ["guest@example.com's token “Tea” turned Kettle on", 'apiToken', OTHER_USER],
  ['You turned Kettle on with the scene “Tea”', 'scene', SELF],
])('names the source: %s', (expectedSentence, type, actor) => {
  const detail = { type: 'param.changed', deviceName: 'Outlet 1', param: 'Power', value: true };
  const source = { type, id: 'source-1', name: 'Tea' };
  expect(describeDetail({ ...detail, source }, actor)).toBe(expectedSentence);
});

it('names the schedule that made a change', () => {
  const detail = { type: 'param.changed', deviceName: 'Outlet 1', param: 'Power', value: true };
  expect(describeDetail({ ...detail, scheduleName: 'Morning' }, null)).toBe(
    'The schedule “Morning” turned Kettle on',
  );
});

it.each([
  ['You turned Kettle off', 'Power', false],
  ['You turned on Child lock for Kettle', 'Child lock', true],
  ['You pressed Descale on Kettle', 'Descale', true],
  ['You set Brightness of Kettle to 0%', 'Brightness', 0],
  ['You set Mode of Kettle to Eco', 'Mode', 'Eco'],
  ['You set Note of Kettle to “Hot”', 'Note', 'Hot'],
  ['You cleared Note of Kettle', 'Note', ''],
  ['You changed Note of Kettle', 'Note', 'x'.repeat(4000)],
  ['You changed PIN of Kettle', 'PIN', '1234'],
  ['You renamed a device to “Kettle”', 'Name', 'Kettle'],
  ['You changed Limits of Kettle', 'Limits', { max: 3 }],
  ['You changed constructor of Kettle', 'constructor', 1],
])('describes a device param: %s', (expectedSentence, param, value) => {
  expect(describeChange('Outlet 1', param, value)).toBe(expectedSentence);
});

it.each([
  ['You ran the scene “Breakfast” on Socket', [{ id: 's1', operation: 'activate' }]],
  ['You deleted the scene “Tea” from Socket', [{ id: 's2', name: 'Tea', operation: 'remove' }]],
  ['You ran a scene on Socket', [{ id: 's2', operation: 'activate' }]],
  ['You deleted 2 scenes from Socket', ['s1', 's2'].map((id) => ({ id, operation: 'remove' }))],
])('describes scene operations: %s', (expectedSentence, operations) => {
  expect(describeChange('Scenes', 'Scenes', operations)).toBe(expectedSentence);
});

it.each([
  [
    'You turned off the schedule “Night” for Socket',
    'Schedule',
    'Schedules',
    [{ id: 'n', name: 'Night', operation: 'disable' }],
  ],
  ['You set the time zone of Socket to America/New York', 'Time', 'TZ', 'America/New_York'],
  [
    'You changed the schedule “Night” on Socket',
    'Schedule',
    'Schedules',
    ['edit', 'enable'].map((operation) => ({ id: 'n', name: 'Night', operation })),
  ],
  ['You changed the time zone of Socket', 'Time', 'TZ-POSIX', 'STD6'],
  ['You restarted Socket', 'System', 'Reboot', true],
  ['You reset the Wi-Fi of Socket', 'System', 'Wi-Fi-Reset', true],
])('describes a service param: %s', (expectedSentence, serviceName, param, value) => {
  expect(describeChange(serviceName, param, value)).toBe(expectedSentence);
});

it.each([
  ['node.offline', 'Socket went offline', null],
  ['share.requested', 'You invited guest@example.com to Socket', SELF],
  ['share.updated', "You changed guest@example.com's access to Socket", SELF],
  ['share.expired', "guest@example.com's access to Socket ended", null],
  ['share.unanswered', 'The request to guest@example.com for Socket ended without an answer', null],
  ['share.left', 'guest@example.com left Socket', OTHER_USER],
  ['transfer.accepted', 'You took over Socket from guest@example.com', SELF],
])('describes %s: %s', (type, expectedSentence, actor) => {
  expect(describeDetail({ type, email: GUEST.email }, actor)).toBe(expectedSentence);
});

it('never shows a structured value as JSON', () => {
  const addresses = [...NODE.devices, ...NODE.services].flatMap(({ name, params }) =>
    params.map((param) => [name, param.name]),
  );
  const structuredValue = fc.oneof(
    fc.array(fc.jsonValue()),
    fc.dictionary(fc.string(), fc.jsonValue()),
  );
  fc.assert(
    fc.property(fc.constantFrom(...addresses), structuredValue, ([deviceName, param], value) => {
      expect(describeChange(deviceName, param, value)).toMatch(/^You [\w -]+$/);
    }),
  );
});

it("uses the kind's wording, the given label and the user's unit", () => {
  const params = [buildPowerParam(true), buildSliderParam('Limit')];
  const overrides = {
    kind: 'lock',
    params: [{ name: 'Limit', label: 'Heater limit', unit: '°C' }],
  };
  const node = buildNode({
    devices: [buildDevice('Relay', { displayName: 'Front door', params, overrides })],
  });
  const describeValue = (param, value) => {
    const detail = { type: 'param.changed', deviceName: 'Relay', param, value };
    return describeEntry(buildActivityEntry({ detail, actor: SELF }), node, OWNER.id, '°F');
  };
  expect(describeValue('Power', false)).toBe('You unlocked Front door');
  expect(describeValue('Limit', 20)).toBe('You set Heater limit of Front door to 68 °F');
});

it.each([
  ['Neighbour', 'Neighbour left Socket'],
  ['you', 'you (guest@example.com) left Socket'],
  ['Partner', 'Partner (guest@example.com) left Socket'],
])('adds the address to the display name %s only if it is ambiguous', (displayName, expected) => {
  const node = { ...NODE, shares: [{ email: 'partner@example.com', displayName: 'Partner' }] };
  const actor = { ...OTHER_USER, displayName };
  const entry = buildActivityEntry({ detail: { type: 'share.left' }, actor });
  expect(describeEntry(entry, node, OWNER.id)).toBe(expected);
});
