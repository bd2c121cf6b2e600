import { MAX_LABEL_LENGTH } from '../api/fields';
import type { DeviceIcon } from './device-icons';

/** What a name says that a value measures. */
export interface Quantity {
  pattern: RegExp;
  icon: DeviceIcon;
  /** Absent if makers report the quantity in several units, or as a raw ADC value. */
  unit?: string;
  /** Bounds of 0 to 100 mean a percentage. */
  canBePercentage?: boolean;
  /** The word also qualifies other quantities, as in "Battery voltage". */
  isQualifier?: boolean;
}

export const TEMPERATURE: Quantity = {
  pattern: /^(temp|temperatur[ae]?|thermometer|thermocouple|thermistor|ntc|celsius|suhu)$/,
  icon: 'thermometer',
};
export const HUMIDITY: Quantity = {
  pattern: /^(hum|humi|humid|humidity|humidité|rh|hygrometer|humedad|umidade|(luft)?feuchtigkeit)$/,
  icon: 'water-percent',
  unit: '%',
};

const QUANTITIES: Quantity[] = [
  TEMPERATURE,
  HUMIDITY,
  { pattern: /^moisture$/, icon: 'sprout', canBePercentage: true },
  { pattern: /^(ldr|lux|illuminance|luminosity|brightness)$/, icon: 'white-balance-sunny' },
  { pattern: /^light$/, icon: 'white-balance-sunny', isQualifier: true },
  { pattern: /^(volts?|voltage)$/, icon: 'lightning-bolt', unit: 'V' },
  { pattern: /^(current|amps?)$/, icon: 'lightning-bolt', unit: 'A', isQualifier: true },
  { pattern: /^(power|watts?)$/, icon: 'lightning-bolt', unit: 'W', isQualifier: true },
  { pattern: /^energy$/, icon: 'lightning-bolt', unit: 'kWh' },
  { pattern: /^battery$/, icon: 'battery', canBePercentage: true, isQualifier: true },
  { pattern: /^level$/, icon: 'gauge', canBePercentage: true, isQualifier: true },
  { pattern: /^(gas|smoke|dust|rain|wind)$/, icon: 'weather-fog', isQualifier: true },
  { pattern: /^(e?co|t?voc|aqi|pm|mq|quality)$/, icon: 'weather-fog' },
  {
    pattern:
      /^(pressure|altitude|distance|depth|weight|speed|flow|frequency|noise|sound|ph|tds|uv|rssi|signal|count|adc)$/,
    icon: 'gauge',
  },
];

/** Words that name a sensor or its location, and so neither a quantity nor a doubt. */
const NEUTRAL_WORDS = new Set(
  `sensor probe monitor node device esp dht sht aht value reading my the and
  room living dining bedroom bathroom kitchen hall hallway office study
  nursery attic loft basement cellar garage shed workshop conservatory greenhouse garden balcony
  porch upstairs downstairs indoor outdoor inside outside ambient home house climate freezer fridge
  refrigerator oven boiler sauna`.split(/\s+/),
);

/** Words that follow a quantity without changing it, as in "Energy today". */
const SUFFIX_PATTERN = /^(meter|draw|use|usage|consumption|total|today)$/;
/** Words before "power" with which it is not measured in watts. */
const OTHER_UNIT_PATTERN = /^(apparent|reactive|tx|rx)$/;

/** Units that are recognised at the end of a name, and offered to the owner. */
export const COMMON_UNITS = [
  '%',
  '°C',
  '°F',
  'W',
  'kW',
  'Wh',
  'kWh',
  'V',
  'mV',
  'A',
  'mA',
  'Hz',
  'lx',
  'ppm',
  'ppb',
  'µg/m³',
  'hPa',
  'kPa',
  'bar',
  'psi',
  'L',
  'L/min',
  'm³',
  'gal',
  'mm',
  'cm',
  'm',
  'm/s',
  'km/h',
  'g',
  'kg',
  'dB',
  'dBm',
  'rpm',
  'ms',
  's',
  'min',
  'h',
];

const UNITS_BY_SPELLING = new Map([
  ...COMMON_UNITS.map((unit) => [unit.toLowerCase(), unit] as const),
  ...Object.entries({ c: '°C', f: '°F', fahrenheit: '°F', percent: '%', lux: 'lx', m3: 'm³' }),
]);

/** Splits "soilMoisture_2" into "soil" and "moisture". */
export function splitWords(name: string): string[] {
  const spacedName = name.slice(0, MAX_LABEL_LENGTH).replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2');
  return spacedName.toLowerCase().match(/\p{L}+|%/gu) ?? [];
}

export interface ParsedName {
  /** The name without a unit in brackets. */
  label: string;
  /** The unit that the name spells out, as "Energy (Wh)" and "temp_f" do. */
  unit: string | undefined;
  quantities: Quantity[];
  /** The only quantity, if it is the name's subject: "Power draw" has one, "Power factor" none. */
  subject: Quantity | undefined;
  /** The name has neutral words only. */
  isNeutral: boolean;
}

function findQuantity(word: string): Quantity | undefined {
  return QUANTITIES.find(({ pattern }) => pattern.test(word));
}

/** Without brackets, the ends of "Phase A" and "Level min" are no units. */
function findTrailingUnit(word: string, quantities: Quantity[]): string | undefined {
  const isScale = word === 'f' && quantities.includes(TEMPERATURE);
  const isAmbiguous = /^(\p{L}|min|bar)$/u.test(word) && !isScale;
  return isAmbiguous ? undefined : UNITS_BY_SPELLING.get(word);
}

export function parseName(name: string): ParsedName {
  const brackets = /[([]([^()[\]]{1,12})[)\]]$/.exec(name);
  const bracketedUnit = UNITS_BY_SPELLING.get(brackets?.[1]?.trim().toLowerCase() ?? '');
  const shortName = bracketedUnit === undefined ? '' : name.slice(0, brackets?.index).trim();
  const label = shortName === '' ? name : shortName;

  const words = splitWords(label).filter((word) => !NEUTRAL_WORDS.has(word));
  const lastWord = words.filter((word) => !SUFFIX_PATTERN.test(word)).at(-1) ?? '';
  const matches = [...new Set(words.flatMap((word) => findQuantity(word) ?? []))];
  const mainMatches = matches.filter(({ isQualifier }) => !isQualifier);
  const quantities = mainMatches.length > 0 ? mainMatches : matches.slice(-1);
  const hasSubject =
    quantities.length === 1 && !words.some((word) => OTHER_UNIT_PATTERN.test(word));
  return {
    label,
    unit: bracketedUnit ?? findTrailingUnit(lastWord, quantities),
    quantities,
    subject: hasSubject && findQuantity(lastWord) ? quantities[0] : undefined,
    isNeutral: words.length === 0,
  };
}
