import type { WifiNetwork } from '@sdc/provisioning';
import { View } from 'react-native';
import { t } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../ui';
import { CredentialFields } from './credential-fields';
import { NetworkRow, OtherNetworkRow } from './network-row';
import { getSelectionId, includeSelection, type NetworkSelection } from './network-selection';
import type { NetworkForm } from './use-network-form';

/**
 * The selected row becomes a card of its own between the other rows. All rows stay siblings, so
 * that selecting one does not remount it and lose the keyboard focus.
 */
export function NetworkList({ networks, form }: { networks: WifiNetwork[]; form: NetworkForm }) {
  const styles = useStyles();
  const options: NetworkSelection[] = [...includeSelection(networks, form.selection), 'other'];
  const selectedId = form.selection && getSelectionId(form.selection);
  const selectedIndex = options.findIndex((option) => getSelectionId(option) === selectedId);

  return (
    <View role="radiogroup" aria-label={t('provisioning.wifi.networks')}>
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const isCardStart = isSelected || index === 0 || index === selectedIndex + 1;
        const isCardEnd = isSelected || option === 'other' || index === selectedIndex - 1;
        const selectOption = () => {
          if (!isSelected) form.selectNetwork(option);
        };
        return (
          <View
            key={getSelectionId(option)}
            style={[
              styles.option,
              isCardStart && styles.cardStart,
              isCardStart && index > 0 && styles.cardGap,
              isCardEnd && styles.cardEnd,
            ]}
          >
            {!isCardStart && <View style={styles.divider} />}
            {option === 'other' ? (
              <OtherNetworkRow isSelected={isSelected} onPress={selectOption} />
            ) : (
              <NetworkRow network={option} isSelected={isSelected} onPress={selectOption} />
            )}
            {isSelected && <CredentialFields form={form} />}
            {isSelected && <View style={styles.selectionBorder} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { overflow: 'hidden', backgroundColor: colors.surface },
  cardStart: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardEnd: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  cardGap: { marginTop: spacing.md },
  divider: {
    height: 1,
    marginLeft: spacing.lg + sizes.icon + spacing.md,
    backgroundColor: colors.outlineVariant,
  },
  selectionBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
