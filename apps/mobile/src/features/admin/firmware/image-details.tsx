import type { FirmwareImage } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { formatDateTime, spacing, Text } from '../../../ui';
import { useAdminQuery } from '../admin-queries';

export const BYTES_PER_MEGABYTE = 2 ** 20;

export function useImagesQuery() {
  return useAdminQuery(['images'], async (api) => (await api.listFirmwareImages()).firmwareImages);
}

/** Converts `esp32c3` to "ESP32-C3". */
function formatChip(chip: string): string {
  return chip.toUpperCase().replace(/^ESP32(?=.)/, '$&-');
}

export function describeImage(image: FirmwareImage): string {
  const { isArduino, projectName, version, chip, createdAt } = image;
  const build = isArduino ? t('firmware.images.sketch') : `${projectName} ${version}`;
  return [build, formatChip(chip), formatDateTime(createdAt)]
    .filter((text) => text !== image.label)
    .join(' · ');
}

export function ImageDetails({ image }: { image: FirmwareImage }) {
  const { isArduino, sha256 } = image;
  const megabytes = (image.size / BYTES_PER_MEGABYTE).toFixed(2);
  // The project name and version in a sketch are those of the Arduino core.
  const fields = [
    ['projectName', isArduino ? t('firmware.images.sketch') : image.projectName],
    ['version', isArduino ? '' : image.version],
    ['chip', formatChip(image.chip)],
    ['size', t('firmware.images.megabytes', { megabytes })],
    ['sha256', `${sha256.slice(0, 8)}…${sha256.slice(-8)}`],
    ['createdAt', formatDateTime(image.createdAt)],
  ] as const;
  return (
    <View style={styles.fields}>
      {fields
        .filter(([, value]) => value !== '')
        .map(([name, value]) => (
          <View key={name} accessible style={styles.field}>
            <Text variant="bodyMedium" color="onSurfaceVariant">
              {t(`firmware.images.fields.${name}`)}
            </Text>
            <Text selectable variant="bodyMedium" weight="medium" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  field: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  value: { flexShrink: 1 },
});
