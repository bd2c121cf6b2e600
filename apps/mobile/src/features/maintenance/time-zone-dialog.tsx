import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { getViewerTimeZone } from '../../services';
import { Dialog, RadioRow, spacing, Text, TextField } from '../../ui';
import { formatZoneName, searchTimeZones } from './time-zone-options';

const MAX_ROW_COUNT = 20;

interface TimeZoneDialogProps {
  selectedName: string | null;
  onSelect: (name: string) => void;
  onClose: () => void;
}

function describeMatchCount(matchCount: number): string | null {
  if (matchCount === 0) return t('common.noMatches');
  const count = matchCount - MAX_ROW_COUNT;
  return count > 0 ? t('maintenance.timeZone.moreMatches', { count }) : null;
}

export function TimeZoneDialog({ selectedName, onSelect, onClose }: TimeZoneDialogProps) {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const options = hasQuery
    ? searchTimeZones(query)
    : [{ name: getViewerTimeZone(), description: t('maintenance.timeZone.yours') }];
  const note = hasQuery ? describeMatchCount(options.length) : t('maintenance.timeZone.searchHint');

  return (
    <Dialog title={t('maintenance.timeZone.label')} isPadded={false} onClose={onClose}>
      <TextField
        type="verbatim"
        icon="magnify"
        label={t('maintenance.timeZone.search')}
        placeholder={t('maintenance.timeZone.search')}
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      />
      <View role="radiogroup" aria-label={t('maintenance.timeZone.label')} style={styles.rows}>
        {options.slice(0, MAX_ROW_COUNT).map(({ name, description }) => (
          <RadioRow
            key={name}
            title={formatZoneName(name)}
            subtitle={description}
            isSelected={name === selectedName}
            onPress={() => {
              onSelect(name);
              onClose();
            }}
          />
        ))}
      </View>
      {note !== null && (
        <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.inset}>
          {note}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
  rows: { paddingHorizontal: spacing.xs },
});
