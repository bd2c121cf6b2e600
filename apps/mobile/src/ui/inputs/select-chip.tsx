import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { OptionDialog, type Option } from '../overlays/option-dialog';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useChipStyles } from './chip';

interface SelectChipProps<Item> {
  /** Names the choice for screen readers, and is the dialog's title. */
  label: string;
  selectedOption: Option<string>;
  /** Called when the dialog opens, so that a long list costs nothing before. */
  listOptions: () => Item[];
  onSelect: (option: Item) => void;
  isHighlighted?: boolean;
}

/** A chip that shows the selected option and opens the list of all. */
export function SelectChip<Item extends Option<string>>({
  label,
  selectedOption,
  listOptions,
  onSelect,
  isHighlighted = false,
}: SelectChipProps<Item>) {
  const styles = useChipStyles();
  const [options, setOptions] = useState<Item[] | null>(null);
  const contentColor = isHighlighted ? 'inverseOnSurface' : 'onSurface';

  function selectValue(value: string) {
    const option = options?.find((item) => item.value === value);
    if (option) onSelect(option);
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelWithValue', { label, value: selectedOption.label })}
        aria-haspopup="dialog"
        onPress={() => setOptions(listOptions())}
        stateLayerColor={contentColor}
        stateLayerStyle={styles.stateLayer}
        style={styles.target}
      >
        <View style={[styles.chip, isHighlighted ? styles.selectedChip : styles.tonalChip]}>
          <Text variant="labelLarge" color={contentColor} numberOfLines={1} style={styles.label}>
            {selectedOption.label}
          </Text>
          <Icon name="chevron-down" size={18} color={contentColor} />
        </View>
      </Touchable>
      {options && (
        <OptionDialog
          title={label}
          options={options}
          value={selectedOption.value}
          onValueChange={selectValue}
          onClose={() => setOptions(null)}
        />
      )}
    </>
  );
}
