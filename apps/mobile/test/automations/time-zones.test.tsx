import { buildPosixTimeZone } from '@sdc/contracts';
import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { buildLightNode, buildSharedFields } from '@sdc/dev/fakes/node-builders';
import {
  buildScheduleService,
  buildSystemService,
  buildTimeService,
} from '@sdc/dev/fakes/service-builders';
import { parsePosixTimeZone } from '@sdc/dev/simulator/node/services/posix-time-zone';
import { screen, within, fireEvent } from '@testing-library/react-native';
import {
  describeNodeTimeZone,
  MaintenanceSection,
  TimeZoneSection,
} from '../../src/features/maintenance';
import { searchTimeZones } from '../../src/features/maintenance/time-zone-options';
import { writeTimeZone } from '../../src/services';
import { resolveNodeTimeZone } from '../../src/services/time-zone/node-time-zone';
import { advanceTimers } from '../support/advance-timers';
import { fc } from '../support/fast-check';
import { renderWithServices } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';
import { buildOperationReports } from '../support/write-reports';

const START_TIME_MS = Date.UTC(2027, 0, 8);
const YEAR_MS = 365 * 86_400_000;
/** These zones follow the lunar calendar, which a POSIX string cannot express. */
const LUNAR_ZONE_PATTERN = /Casablanca|El_Aaiun/;

beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS }));

function getIntlOffsetMs(timeZone, timeMs) {
  const text = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }).format(
    timeMs,
  );
  const [, sign = '+', hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(text) ?? [];
  return Number(`${sign}1`) * (hours * 60 + Number(minutes)) * 60_000;
}

async function writeZone(
  timeZone,
  { services = [], reportedName = '', reportedPosixZone = '' } = {},
) {
  const node = buildLightNode({ services: [buildTimeService(reportedName), ...services] });
  node.services[0].params[1].value = reportedPosixZone;
  const fakes = createFakeServices({ nodes: [node], buildOperationReports });
  const outcome = writeTimeZone(fakes.services.nodeStore, node.id, timeZone);
  await jest.advanceTimersByTimeAsync(0);
  expect(await outcome).toEqual({ status: 'applied' });
  return Object.fromEntries(fakes.writes.receivedWrites.map(({ param, value }) => [param, value]));
}

it('derives a POSIX string that gives the offset of its zone for years to come', () => {
  const zones = Intl.supportedValuesOf('timeZone').filter((zone) => !LUNAR_ZONE_PATTERN.test(zone));
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.integer({ min: 0, max: 8 * YEAR_MS }),
      (zone, delayMs) => {
        const getOffsetMs = parsePosixTimeZone(buildPosixTimeZone(zone, START_TIME_MS));
        const timeMs = START_TIME_MS + delayMs;
        expect(getOffsetMs(timeMs)).toBe(getIntlOffsetMs(zone, timeMs));
      },
    ),
  );
});

it.each([
  ['America/St_Johns', 'STD3:30DST,M3.2.0,M11.1.0'],
  ['Asia/Jerusalem', 'STD-2DST,M3.4.4/26,M10.5.0'],
  ['America/Nuuk', 'STD2DST,M3.5.0/-1,M10.5.0/0'],
  ['Australia/Lord_Howe', 'STD-10:30DST-11,M10.1.0,M4.1.0'],
])('derives the exact transitions of %s', (zone, expectedText) => {
  expect(buildPosixTimeZone(zone, START_TIME_MS)).toBe(expectedText);
});

describe('writeTimeZone', () => {
  it.each([
    ['Europe/Berlin', 'CET-1CEST,M3.5.0,M10.5.0/3', { TZ: 'Europe/Berlin' }],
    ['Asia/Calcutta', 'IST-5:30', { TZ: 'Asia/Kolkata' }],
    ['Asia/Saigon', '<+07>-7', { TZ: 'Asia/Ho_Chi_Minh' }],
    ['Europe/Kyiv', 'EET-2EEST,M3.5.0/3,M10.5.0/4', { TZ: 'Europe/Kiev' }],
    ['UTC', '', { 'TZ-POSIX': 'UTC0' }],
    ['Etc/GMT+5', '', { 'TZ-POSIX': 'STD5' }],
  ])(
    'writes %s in a form that the firmware knows',
    async (zone, reportedPosixZone, expectedWrites) => {
      expect(await writeZone(zone, { reportedPosixZone })).toEqual(expectedWrites);
    },
  );

  it('replaces the former name with one that has the time of UTC', async () => {
    const writes = await writeZone('UTC', { reportedName: 'Europe/Berlin' });
    expect(writes).toEqual({ TZ: 'Atlantic/Reykjavik', 'TZ-POSIX': 'UTC0' });
  });

  it("replaces the firmware's outdated rules for a zone", async () => {
    const writes = await writeZone('America/Mexico_City', {
      reportedPosixZone: 'CST6CDT,M4.1.0,M10.5.0',
    });
    expect(writes).toEqual({ TZ: 'America/Mexico_City', 'TZ-POSIX': 'STD6' });
  });

  it('moves enabled schedules to the new zone and leaves timers running', async () => {
    const fields = { name: 'Schedule', action: {}, enabled: true, triggers: [{ m: 420, d: 127 }] };
    const service = buildScheduleService([
      { ...fields, id: 'daily' },
      { ...fields, id: 'disabled', enabled: false },
      { ...fields, id: 'timer', triggers: [{ rsec: 60 }] },
    ]);
    const writes = await writeZone('UTC', { services: [service] });
    expect(writes.Schedules).toEqual([{ id: 'daily', operation: 'edit' }]);
  });
});

it.each([
  ['', '', 'Asia/Shanghai'],
  ['America/New_York', 'EST5EDT,M3.2.0,M11.1.0', 'America/New York'],
  ['Europe/Kiev', '', 'Europe/Kyiv'],
  ['Europe/Berlin', 'STD9:15', 'UTC−09:15'],
  ['Atlantic/Reykjavik', 'UTC0', 'UTC'],
  ['Atlantic/Reykjavik', 'GMT0', 'Atlantic/Reykjavik'],
  ['no zone', '<+0445>-4:45', 'UTC+04:45'],
])(
  'shows the reported name "%s" with the POSIX string "%s" as %s',
  (name, posixZone, expectedText) => {
    expect(describeNodeTimeZone(resolveNodeTimeZone(name, posixZone))).toBe(expectedText);
  },
);

it.each([
  [' new york ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['MUMBAI', 'Asia/Kolkata'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
])('finds a time zone by "%s"', (query, expectedName) => {
  expect(searchTimeZones(query)[0].name).toBe(expectedName);
});

it('says so when the node confirms neither the name nor the POSIX string', async () => {
  const node = buildLightNode({ services: [buildTimeService('')] });
  const { writes } = await renderWithServices(<TimeZoneSection node={node} />, { nodes: [node] });
  writes.suspendAcknowledgements();
  await pressButton(/^Use /);
  await advanceTimers(21_000);
  expect(writes.receivedWrites.at(-1).param).toBe('TZ-POSIX');
  expect(
    screen.getByText("Couldn't set the time zone. The device didn't confirm."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Asia/Shanghai')).toBeOnTheScreen();
});

it('sends a factory reset only after confirmation, and reports a missing answer', async () => {
  const node = buildLightNode({ services: [buildSystemService()] });
  const { writes } = await renderWithServices(<MaintenanceSection node={node} />, {
    nodes: [node],
  });
  writes.suspendAcknowledgements();
  await pressButton('Factory reset');
  expect(writes.receivedWrites).toEqual([]);
  fireEvent.press(
    within(screen.getByLabelText('Erase Light?')).getByRole('button', { name: 'Factory reset' }),
  );
  await advanceTimers(11_000);
  expect(writes.receivedWrites).toMatchObject([{ param: 'Factory-Reset', value: true }]);
  expect(screen.getByText("Couldn't erase Light. The device didn't confirm.")).toBeOnTheScreen();
});

it('offers no maintenance to a secondary user', async () => {
  const node = buildLightNode({ services: [buildSystemService()], ...buildSharedFields() });
  await renderWithServices(<MaintenanceSection node={node} />, { nodes: [node] });
  expect(screen.queryByRole('button')).toBeNull();
});
