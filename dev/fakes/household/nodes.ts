import type { Node, Schedule } from '@sdc/contracts';
import { buildNode, buildSharedFields, UNLIMITED_CONTROL } from '../node-builders';
import { getTimestamp } from '../relative-time';
import { GUEST } from '../sample-users';
import { buildStandardServices } from '../service-builders';
import { listApplianceNodeFields } from './appliances';
import {
  buildColorLight,
  buildDimmableLight,
  buildFan,
  buildOutlet,
  buildSprinkler,
  buildSwitch,
  buildThermometer,
} from './devices';

const ON = { isOn: true };
const OFF = { isOn: false };
const WEEKDAY_MASK = 0b001_1111;
const EVERY_DAY_MASK = 0b111_1111;
const HOUSEHOLD_AGE_HOURS = 400 * 24;

const EVENING_SCHEDULE: Schedule = {
  id: 'evening',
  name: 'Evening light',
  enabled: true,
  triggers: [{ m: 19 * 60, d: EVERY_DAY_MASK }],
  action: { Light: { Power: true, Brightness: 72 } },
};

const COFFEE_SCHEDULE: Schedule = {
  id: 'coffee',
  name: 'Morning coffee',
  enabled: true,
  triggers: [{ m: 6 * 60 + 45, d: WEEKDAY_MASK }],
  action: { Right: { Power: true } },
};

function listNodeFields(): Partial<Node>[] {
  return [
    {
      id: 'floor-lamp',
      type: 'Lightbulb',
      room: 'Living room',
      devices: [buildColorLight('Floor lamp', ON, 72)],
      shares: [{ userId: GUEST.id, email: GUEST.email, ...UNLIMITED_CONTROL }],
      services: buildStandardServices({ schedules: [EVENING_SCHEDULE] }),
    },
    {
      id: 'ceiling-fan',
      type: 'Fan',
      room: 'Living room',
      devices: [buildFan('Ceiling fan')],
    },
    {
      id: 'greenhouse',
      type: 'Temperature Sensor',
      devices: [buildThermometer('Greenhouse', 21.5)],
      services: [],
      ...buildSharedFields({ accessLevel: 'view' }),
    },
    {
      id: 'porch-light',
      type: 'Lightbulb',
      online: false,
      onlineChangedAt: getTimestamp(-2),
      isOfflineAlertEnabled: true,
      devices: [buildDimmableLight('Porch light', OFF, 100)],
    },
    {
      id: 'kitchen-socket',
      name: 'Kitchen double socket',
      type: 'Outlet',
      room: 'Kitchen',
      devices: [buildOutlet('Left', 'Kettle', OFF), buildOutlet('Right', 'Coffee maker', ON)],
      services: buildStandardServices({ schedules: [COFFEE_SCHEDULE] }),
    },
    {
      id: 'counter-lights',
      type: 'Lightbulb',
      room: 'Kitchen',
      devices: [buildDimmableLight('Counter lights', ON, 90)],
    },
    {
      id: 'bedside-lamp',
      type: 'Lightbulb',
      room: 'Bedroom',
      devices: [buildColorLight('Bedside lamp', OFF, 30)],
    },
    {
      id: 'bedroom-climate',
      name: 'Bedroom climate',
      room: 'Bedroom',
      devices: [buildThermometer('Thermometer', 19), buildSwitch('Relay', 'Heater', ON)],
    },
    {
      id: 'desk-strip',
      name: 'Desk power strip',
      type: 'Outlet',
      room: 'Office',
      devices: [buildOutlet('Left', 'Monitor', ON), buildOutlet('Right', 'Printer', OFF)],
    },
    { id: 'sprinkler', type: 'Irrigation', room: 'Garden', devices: [buildSprinkler('Sprinkler')] },
    { id: 'pond-pump', room: 'Garden', devices: [buildSwitch('Switch', 'Pond pump', ON)] },
    { id: 'shed-light', room: 'Garden', devices: [buildSwitch('Switch', 'Shed light', OFF)] },
    ...listApplianceNodeFields(),
  ];
}

export function buildHouseholdNodes(): Node[] {
  return listNodeFields().map((fields, index) =>
    buildNode({
      createdAt: getTimestamp(index - HOUSEHOLD_AGE_HOURS),
      onlineChangedAt: getTimestamp(-72),
      services: buildStandardServices(),
      ...fields,
    }),
  );
}
