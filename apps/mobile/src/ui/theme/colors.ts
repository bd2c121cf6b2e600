export const lightColors = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EAF2',
  nodeGroup: '#EDEFF6',
  onSurface: '#161A26',
  onSurfaceVariant: '#535A6E',
  outline: '#72798D',
  outlineVariant: '#DADDE8',
  disabledFill: '#D0D3DF',
  primary: '#3450D4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFE4FF',
  onPrimaryContainer: '#1A2C85',
  success: '#116B3E',
  successContainer: '#D7F3E2',
  error: '#B42323',
  onError: '#FFFFFF',
  errorContainer: '#FDE4E1',
  inverseSurface: '#161A26',
  inverseOnSurface: '#F0F2F8',
  inversePrimary: '#AEBCFF',
  /** Icons on a device palette's `fillColor`. */
  onFill: '#161A26',
  /** The app icon keeps its colours in both schemes. */
  brand: '#3450D4',
  onBrand: '#FFFFFF',
  backdrop: 'rgba(13, 15, 21, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0D0F15',
  surface: '#20242F',
  surfaceVariant: '#303545',
  nodeGroup: '#171A23',
  onSurface: '#F0F2F8',
  onSurfaceVariant: '#B3B9CB',
  outline: '#868DA2',
  outlineVariant: '#343949',
  disabledFill: '#474D60',
  primary: '#AEBCFF',
  onPrimary: '#101D63',
  primaryContainer: '#2A3778',
  onPrimaryContainer: '#DFE4FF',
  success: '#72DDA4',
  successContainer: '#133524',
  error: '#FFA9A1',
  onError: '#4F0B0B',
  errorContainer: '#47201F',
  inverseSurface: '#F0F2F8',
  inverseOnSurface: '#161A26',
  inversePrimary: '#3450D4',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export interface DevicePalette {
  /** Icon disc and slider. */
  fillColor: string;
  /** Switch and chart line. */
  accentColor: string;
  /** Background of a device that is on. */
  containerColor: string;
}

export const lightPalettes = {
  amber: { fillColor: '#FFC53D', accentColor: '#C26500', containerColor: '#FFEDBA' },
  blue: { fillColor: '#94ADFF', accentColor: '#3450D4', containerColor: '#CFDBFF' },
  violet: { fillColor: '#C3A1FF', accentColor: '#7443CC', containerColor: '#E5D5FF' },
  teal: { fillColor: '#62D9D0', accentColor: '#087A75', containerColor: '#C8F1EC' },
  coral: { fillColor: '#FFA587', accentColor: '#C2461C', containerColor: '#FFDFD2' },
  sky: { fillColor: '#7CCBFF', accentColor: '#0A6AAE', containerColor: '#CFEAFF' },
  green: { fillColor: '#A5DB6B', accentColor: '#437714', containerColor: '#DFF2C6' },
} satisfies Record<string, DevicePalette>;

export type PaletteName = keyof typeof lightPalettes;

function createDarkPalette({ fillColor }: DevicePalette, containerColor: string): DevicePalette {
  return { fillColor, accentColor: fillColor, containerColor };
}

export const darkPalettes: Record<PaletteName, DevicePalette> = {
  amber: createDarkPalette(lightPalettes.amber, '#48310F'),
  blue: createDarkPalette(lightPalettes.blue, '#242F5A'),
  violet: createDarkPalette(lightPalettes.violet, '#362A54'),
  teal: createDarkPalette(lightPalettes.teal, '#143B3B'),
  coral: createDarkPalette(lightPalettes.coral, '#472920'),
  sky: createDarkPalette(lightPalettes.sky, '#15364F'),
  green: createDarkPalette(lightPalettes.green, '#283A17'),
};

export function getHueColor(hueDegrees: number): string {
  return `hsl(${Math.round(hueDegrees)}, 82%, 62%)`;
}
