import latinSubsetModule from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import { FONTS } from './fonts';

// A browser tries the last face of a family first, so it downloads a complete font only for a
// character that the subset lacks. expo-font would download every font at once.
for (const { family, weight, assetModule } of FONTS) {
  for (const faceModule of [assetModule, latinSubsetModule]) {
    const source = `url("${Asset.fromModule(faceModule).uri}")`;
    document.fonts.add(new FontFace(family, source, { weight, display: 'swap' }));
  }
}

/** Text can always render: a browser paints it with a system font until Inter arrives. */
export function useAppFonts(): boolean {
  return true;
}
