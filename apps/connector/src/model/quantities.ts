import { PARAM_TYPES, parseName, type Param } from '@sdc/contracts';

/** The keys are Home Assistant's device classes, each of which admits only certain units. */
const UNITS_BY_QUANTITY = {
  temperature: ['°C', '°F'],
  power: ['W', 'kW'],
  energy: ['Wh', 'kWh', 'MWh'],
  voltage: ['V', 'mV'],
  current: ['A', 'mA'],
  frequency: ['Hz'],
  illuminance: ['lx'],
  pressure: ['hPa', 'kPa', 'bar', 'psi'],
  volume_flow_rate: ['L/min'],
  distance: ['mm', 'cm', 'm'],
  speed: ['m/s', 'km/h'],
  weight: ['g', 'kg'],
  signal_strength: ['dBm'],
  duration: ['ms', 's', 'min', 'h'],
};

const PERCENTAGES_BY_ICON = new Map<string | undefined, string>([
  ['water-percent', 'humidity'],
  ['sprout', 'moisture'],
  ['battery', 'battery'],
]);

/** Returns what a numeric param measures, as far as its unit and label say. */
export function getQuantity({ type, unit, label }: Param): string | undefined {
  if (unit === null) return undefined;
  if (unit !== '%') {
    return Object.entries(UNITS_BY_QUANTITY).find(([, units]) => units.includes(unit))?.[0];
  }
  if (type === PARAM_TYPES.humidity) return 'humidity';
  return PERCENTAGES_BY_ICON.get(parseName(label.replace(/[ _]?level$/i, '')).subject?.icon);
}
