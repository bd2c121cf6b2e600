import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n';
import {
  Button,
  ButtonRow,
  createThemedStyles,
  Notice,
  radii,
  spacing,
  Text,
  useColumnStyle,
} from '../../../ui';
import { usePermission } from '../permissions/use-permission';

/** The instructions and the other ways to add a device, under the camera preview. */
export function ScanSheet({ onPaste }: { onPaste: () => void }) {
  const styles = useStyles();
  const columnStyle = useColumnStyle('form');
  const { bottom } = useSafeAreaInsets();
  const { status, problem } = usePermission('ble', { shouldRequest: false });

  return (
    // The negative margin takes over the bottom inset of the screen above.
    <View style={[columnStyle, styles.sheet, { marginTop: -bottom, paddingBottom: bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {status === 'unsupported' && problem ? (
          <Notice icon="bluetooth-off" title={problem.title} message={problem.message} />
        ) : (
          <>
            <Text headingLevel={2} variant="titleLarge" align="center">
              {t('provisioning.scan.title')}
            </Text>
            <Text color="onSurfaceVariant" align="center">
              {t('provisioning.scan.message')}
            </Text>
          </>
        )}
        <Button
          variant="tonal"
          label={t('provisioning.scan.manual')}
          onPress={() => router.push('/add-device/manual')}
          style={styles.manualButton}
        />
        <ButtonRow>
          <Button
            variant="text"
            size="small"
            icon="content-paste"
            label={t('provisioning.paste.title')}
            onPress={onPaste}
          />
          <Button
            variant="text"
            size="small"
            icon="playlist-plus"
            label={t('provisioning.scan.several')}
            onPress={() => router.push('/add-device/several')}
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    maxHeight: '55%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  manualButton: { marginTop: spacing.sm },
}));
