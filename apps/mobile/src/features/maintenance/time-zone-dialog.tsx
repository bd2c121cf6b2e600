import { useState } from 'react';
import { t } from '../../i18n';
import { getViewerTimeZone } from '../../services';
import { ListDialog, RadioRow } from '../../ui';
import { formatZoneName, searchTimeZones } from './time-zone-options';

interface TimeZoneDialogProps {
  selectedName: string | null;
  onSelect: (name: string) => void;
  onClose: () => void;
}

export function TimeZoneDialog({ selectedName, onSelect, onClose }: TimeZoneDialogProps) {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const options = hasQuery
    ? searchTimeZones(query)
    : [{ name: getViewerTimeZone(), description: t('maintenance.timeZone.yours') }];

  return (
    <ListDialog
      title={t('maintenance.timeZone.label')}
      role="radiogroup"
      searchLabel={t('maintenance.timeZone.search')}
      query={query}
      onChangeQuery={setQuery}
      hint={hasQuery ? undefined : t('maintenance.timeZone.searchHint')}
      onClose={onClose}
      items={options}
      getKey={({ name }) => name}
      renderRow={({ name, description }) => (
        <RadioRow
          title={formatZoneName(name)}
          subtitle={description}
          isSelected={name === selectedName}
          onPress={() => {
            onSelect(name);
            onClose();
          }}
        />
      )}
    />
  );
}
