import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** Each weight is a font family of its own, as expo-font requires on a phone. */
export const FONTS = [
  { family: 'Inter400', weight: '400', assetModule: Inter_400Regular },
  { family: 'Inter500', weight: '500', assetModule: Inter_500Medium },
  { family: 'Inter600', weight: '600', assetModule: Inter_600SemiBold },
  { family: 'Inter700', weight: '700', assetModule: Inter_700Bold },
] as const;

export type FontFamily = (typeof FONTS)[number]['family'];
