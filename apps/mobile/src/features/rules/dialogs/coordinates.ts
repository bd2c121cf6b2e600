import type { Coordinates } from '../sentence/phrase';

/** About a kilometre, which moves a sunset by seconds and stores no street address. */
const DECIMAL_COUNT = 2;
const ANGLE_PATTERN = String.raw`([+-]?\d+(?:\.\d+)?)\s*(?:°\s*(?:([\d.]+)'\s*(?:([\d.]+)")?)?)?\s*`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE_PATTERN}(?:([NS])[\s,;]*|[\s,;]+)${ANGLE_PATTERN}([EW])?\)?$`,
);

function readAngle([degrees = '', minutes = '0', seconds = '0', side]: (string | undefined)[]) {
  const isNegative = degrees.startsWith('-') || side === 'S' || side === 'W';
  const angle = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return isNegative ? -angle : angle;
}

export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  const roundAngle = (angle: number) => Number(angle.toFixed(DECIMAL_COUNT)) || 0;
  return { latitude: roundAngle(latitude), longitude: roundAngle(longitude) };
}

/** Reads what map apps copy: `52.52, 13.4`, `52,52° N, 13,4° E` or `52°31'12"N 13°24'0"E`. */
export function parseCoordinates(input: string): Coordinates | undefined {
  const text = input
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(/[−–]/g, '-')
    .normalize('NFKC')
    .trim()
    .toUpperCase();
  // Without a decimal point, "52,13" is read as one number and refused rather than guessed.
  const match = PAIR_PATTERN.exec(
    text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2'),
  );
  if (match === null) return undefined;
  const latitude = readAngle(match.slice(1, 5));
  const longitude = readAngle(match.slice(5));
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange ? roundCoordinates({ latitude, longitude }) : undefined;
}
