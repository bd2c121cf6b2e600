import type { FleetFilter } from '@sdc/contracts';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Button, Chip, SearchField, SelectChip, spacing } from '../../../ui';
import { useAdminQuery } from '../admin-queries';

interface FleetFiltersProps {
  filter: FleetFilter;
  onChange: (filter: FleetFilter) => void;
}

export function useFleetSummary() {
  return useAdminQuery(['fleetSummary'], (api) => api.getFleetSummary()).data;
}

export function isFilterSet(filter: FleetFilter): boolean {
  return Object.values(filter).some(Boolean);
}

function BuildChip({
  field,
  filter,
  onChange,
}: FleetFiltersProps & { field: 'model' | 'fwVersion' }) {
  const builds = useFleetSummary()?.builds ?? [];
  const label = t(`admin.fleet.columns.${field}`);
  const selectedValue = filter[field] ?? '';

  function listOptions() {
    const values = builds
      .filter(({ model }) => field === 'model' || !filter.model || model === filter.model)
      .map((build) => build[field]);
    return [...new Set(['', ...values])]
      .sort((left, right) => left.localeCompare(right, undefined, { numeric: true }))
      .map((value) => ({ value, label: value || t('admin.fleet.any') }));
  }

  return (
    <SelectChip
      label={label}
      selectedOption={{
        value: selectedValue,
        label: selectedValue || t(`admin.fleet.unfiltered.${field}`),
      }}
      isHighlighted={selectedValue !== ''}
      listOptions={listOptions}
      onSelect={({ value }) => onChange({ ...filter, [field]: value })}
    />
  );
}

/** `children` are actions on the filtered nodes. */
export function FleetFilters({ filter, onChange, children }: PropsWithChildren<FleetFiltersProps>) {
  const isOfflineOnly = filter.online === 'false';
  return (
    <View style={styles.filters}>
      <SearchField
        label={t('admin.fleet.search')}
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
        style={styles.search}
      />
      <Chip
        role="checkbox"
        icon="cloud-off-outline"
        label={t('admin.fleet.offlineOnly')}
        isSelected={isOfflineOnly}
        onPress={() => onChange({ ...filter, online: isOfflineOnly ? undefined : 'false' })}
      />
      <BuildChip field="model" filter={filter} onChange={onChange} />
      <BuildChip field="fwVersion" filter={filter} onChange={onChange} />
      {isFilterSet(filter) && (
        <Button
          variant="text"
          size="small"
          label={t('admin.fleet.clearFilters')}
          onPress={() => onChange({})}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
