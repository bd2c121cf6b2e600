import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { matchesSearchQuery } from '../formatting/search-query';
import type { Option } from '../inputs/option';
import { RadioRow } from '../inputs/selection-rows';
import { TextField } from '../inputs/text-field';
import { Text } from '../primitives/text';
import { spacing } from '../theme';
import { Dialog } from './dialog';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onValueChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes on selection. A long list gets a search field. */
export function OptionDialog<Value extends string | number>({
  title,
  options,
  value,
  onValueChange,
  onClose,
}: OptionDialogProps<Value>) {
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label }) => matchesSearchQuery(label, query));

  return (
    <Dialog title={title} onClose={onClose} isPadded={false}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <TextField
          type="verbatim"
          icon="magnify"
          label={t('common.search')}
          placeholder={t('common.search')}
          isLabelHidden
          value={query}
          onChangeText={setQuery}
          style={styles.inset}
        />
      )}
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {matchingOptions.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onValueChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
      {matchingOptions.length === 0 && (
        <Text color="onSurfaceVariant" style={styles.inset}>
          {t('common.noMatches')}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
  options: { paddingHorizontal: spacing.xs },
});
