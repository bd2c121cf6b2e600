export const DIAL_SIZE = 248;
const DIAL_RADIUS = 106;
const CENTER = DIAL_SIZE / 2;
/** The arc is open at the bottom. Angles are clockwise from the top. */
const SWEEP_RADIANS = 1.5 * Math.PI;

export interface Point {
  x: number;
  y: number;
}

export function convertRatioToPoint(ratio: number): Point {
  const angle = (ratio - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + DIAL_RADIUS * Math.sin(angle), y: CENTER - DIAL_RADIUS * Math.cos(angle) };
}

/** Returns less than 0 or more than 1 for a point in the arc's opening. */
export function convertPointToRatio({ x, y }: Point): number {
  return Math.atan2(x - CENTER, CENTER - y) / SWEEP_RADIANS + 0.5;
}

/** Returns the SVG path between two ratios, in either order. */
export function buildArcPath(firstRatio: number, secondRatio: number): string {
  const start = convertRatioToPoint(Math.min(firstRatio, secondRatio));
  const end = convertRatioToPoint(Math.max(firstRatio, secondRatio));
  const largeArcFlag = Math.abs(secondRatio - firstRatio) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${DIAL_RADIUS} ${DIAL_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
