import {
  fromDisplayValue,
  getBinarySensorClass,
  getBinaryValue,
  getLockValue,
  getPositionValue,
  isTemperatureUnit,
  PERCENT_BOUNDS,
  toDisplayValue,
  type Comparison,
  type DeviceKind,
  type ParamRole,
  type Revert,
  type RuleAction,
  type RuleDefinition,
  type TemperatureUnit,
} from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { t } from '../../../i18n';
import type { IconName, PaletteName } from '../../../ui';
import { getTarget, type DeviceParam } from '../sentence/device-params';
import type { Coordinates } from '../sentence/phrase';
import { DEFAULT_END_TIME, DEFAULT_TIMEOUT_SECONDS } from '../sentence/write-actions';

const ALERT_DELAY_SECONDS = 10 * secondsInMinute;
const MAX_FILL_SECONDS = 30 * secondsInMinute;
const TEMPERATURE_MARGINS: Record<TemperatureUnit, number> = { '°C': 5, '°F': 10 };

/** A param for which a template asks. */
export interface Slot {
  name: 'device' | 'tank' | 'pump';
  access: 'sources' | 'targets';
  /** The matches of an earlier filter are offered first. */
  filters: ((candidate: DeviceParam) => boolean)[];
}

export interface TemplateOptions {
  coordinates: Coordinates;
  temperatureUnit: TemperatureUnit;
}

export interface Template {
  name: 'tank' | 'temperature' | 'autoOff' | 'sunset' | 'leftOpen';
  icon: IconName;
  palette: PaletteName;
  slots: Slot[];
  /** `selections` has one entry per slot. */
  buildParts: (
    selections: [DeviceParam, ...DeviceParam[]],
    options: TemplateOptions,
  ) => Pick<RuleDefinition, 'triggers' | 'actions'>;
}

function matchRole(role: ParamRole, ...kinds: DeviceKind[]) {
  return ({ device, param }: DeviceParam) =>
    device.roles[role] === param.name && (kinds.length === 0 || kinds.includes(device.kind));
}

function buildPowerAction(target: DeviceParam, timing: Omit<Revert, 'value'>): RuleAction {
  return { type: 'write', ...getTarget(target), value: true, revert: { value: false, ...timing } };
}

function buildAlert(name: 'temperature' | 'leftOpen', source: DeviceParam, test: ValueTest) {
  const message = t(`rules.templates.${name}.message`, { name: source.device.displayName });
  const comparison = { ...getTarget(source), ...test };
  return {
    triggers: [{ type: 'param' as const, ...comparison, durationSeconds: ALERT_DELAY_SECONDS }],
    actions: [{ type: 'notify' as const, message }],
  };
}

type ValueTest = Pick<Comparison, 'operator' | 'value'>;

/** A jammed lock and a door that is ajar count as open. */
function buildOpenTest({ device, param }: DeviceParam): ValueTest {
  if (device.kind === 'lock')
    return { operator: 'ne', value: getLockValue(device, param, 'locked') };
  return device.kind === 'garageDoor'
    ? { operator: 'ne', value: getPositionValue(device, param, 0) }
    : { operator: 'eq', value: getBinaryValue(device, param, true) };
}

function compareLevel(level: DeviceParam, operator: 'lt' | 'gt', percent: number): Comparison {
  const { unit, bounds } = level.param;
  const { min, max } = unit === '%' ? PERCENT_BOUNDS : (bounds ?? PERCENT_BOUNDS);
  return { ...getTarget(level), operator, value: min + ((max - min) * percent) / 100 };
}

export const TEMPLATES: Template[] = [
  {
    name: 'tank',
    icon: 'waves',
    palette: 'sky',
    slots: [
      { name: 'tank', access: 'sources', filters: [matchRole('level')] },
      {
        name: 'pump',
        access: 'targets',
        filters: [
          matchRole('power', 'tank', 'pump'),
          matchRole('power', 'switch', 'outlet', 'other'),
        ],
      },
    ],
    buildParts: ([level, pump = level]) => ({
      triggers: [
        { type: 'param', ...compareLevel(level, 'lt', 20), durationSeconds: secondsInMinute },
      ],
      actions: [
        buildPowerAction(pump, {
          timeoutSeconds: MAX_FILL_SECONDS,
          stopCondition: compareLevel(level, 'gt', 90),
        }),
      ],
    }),
  },
  {
    name: 'temperature',
    icon: 'thermometer',
    palette: 'coral',
    slots: [
      {
        name: 'device',
        access: 'sources',
        filters: [
          ({ param }) => isTemperatureUnit(param.unit) && !param.properties.includes('write'),
        ],
      },
    ],
    buildParts([source], { temperatureUnit }) {
      const { param } = source;
      const displayValue = toDisplayValue(param, Number(param.value) || 0, temperatureUnit);
      const threshold = Math.round(displayValue) + TEMPERATURE_MARGINS[temperatureUnit];
      const value = Number(fromDisplayValue(param, threshold, temperatureUnit).toFixed(4));
      return buildAlert('temperature', source, { operator: 'gt', value });
    },
  },
  {
    name: 'autoOff',
    icon: 'timer-outline',
    palette: 'teal',
    slots: [{ name: 'device', access: 'targets', filters: [matchRole('power')] }],
    buildParts: ([power]) => ({
      triggers: [{ type: 'param', ...getTarget(power), operator: 'eq', value: true }],
      actions: [buildPowerAction(power, { timeoutSeconds: DEFAULT_TIMEOUT_SECONDS })],
    }),
  },
  {
    name: 'sunset',
    icon: 'weather-sunset-down',
    palette: 'amber',
    slots: [
      {
        name: 'device',
        access: 'targets',
        filters: [
          matchRole('power', 'light'),
          matchRole('position', 'cover'),
          matchRole('power', 'switch', 'outlet'),
        ],
      },
    ],
    buildParts([target], { coordinates }) {
      const { device, param } = target;
      const action: RuleAction =
        device.kind === 'cover'
          ? { type: 'write', ...getTarget(target), value: getPositionValue(device, param, 0) }
          : buildPowerAction(target, { endTime: DEFAULT_END_TIME });
      return { triggers: [{ type: 'sun', event: 'sunset', ...coordinates }], actions: [action] };
    },
  },
  {
    name: 'leftOpen',
    icon: 'door',
    palette: 'violet',
    slots: [
      {
        name: 'device',
        access: 'sources',
        filters: [
          (source) =>
            matchRole('state')(source) && getBinarySensorClass(source.device) === 'opening',
          matchRole('position', 'garageDoor'),
          matchRole('lock'),
        ],
      },
    ],
    buildParts: ([source]) => buildAlert('leftOpen', source, buildOpenTest(source)),
  },
];
