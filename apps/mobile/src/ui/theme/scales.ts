export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { field: 14, card: 20, sheet: 26, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  icon: 24,
  chip: 36,
  iconDisc: 40,
  button: 52,
  field: 56,
  row: 56,
  powerButton: 112,
  tileHeight: 96,
  tileMinWidth: 160,
  tabBarHeight: 68,
  railWidth: 88,
  detailPaneWidth: 390,
  formMaxWidth: 440,
  contentMaxWidth: 720,
} as const;

/** Minimum window widths. */
export const breakpoints = { regular: 360, medium: 600, expanded: 1200 } as const;

export const opacities = { hovered: 0.06, pressed: 0.12, disabled: 0.38 } as const;
