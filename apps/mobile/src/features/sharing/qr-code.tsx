import { create as createQrCode } from 'qrcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii } from '../../ui';

const QUIET_ZONE_MODULE_COUNT = 4;

interface QrCodeProps {
  text: string;
  label: string;
  /** Without the quiet zone. */
  size?: number;
}

export function QrCode({ text, label, size = 184 }: QrCodeProps) {
  const { size: moduleCount, data } = createQrCode(text).modules;
  const padding = (QUIET_ZONE_MODULE_COUNT * size) / moduleCount;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % moduleCount} ${Math.floor(index / moduleCount)}h1v1h-1z` : '',
  ).join('');

  return (
    <View accessible role="img" aria-label={label} style={[styles.quietZone, { padding }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Scanners expect dark modules on a light background in both colour schemes.
  quietZone: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: 'white',
  },
});
