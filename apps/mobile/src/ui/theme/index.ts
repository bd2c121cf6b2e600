export { getHueColor, type ColorName, type DevicePalette, type PaletteName } from './colors';
export { useDeviceAppearance } from './device-appearance';
export { opacities, radii, sizes, spacing } from './scales';
export { createThemedStyles, useTheme } from './theme';
export { DarkThemeProvider, ThemeProvider } from './theme-provider';
export { fontFamilies, typography, type FontWeightName, type TextVariant } from './typography';
export { useAppFonts } from './use-app-fonts';
export { useWindowLayout } from './use-window-layout';
