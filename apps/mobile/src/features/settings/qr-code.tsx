import { create as createQrCode } from 'qrcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, spacing } from '../../ui';

const SIZE = 184;

export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, data } = createQrCode(text).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Scanners expect dark modules on a light background in both colour schemes.
  quietZone: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: 'white',
  },
});
