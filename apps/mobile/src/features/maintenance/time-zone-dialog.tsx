import { useState } from 'react';
import { t } from '../../i18n';
import { getViewerTimeZone } from '../../services';
import { describeOmittedMatches, ListDialog, RadioRow } from '../../ui';
import { formatZoneName, searchTimeZones } from './time-zone-options';

const MAX_ROW_COUNT = 20;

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
  const hint = hasQuery
    ? describeOmittedMatches(options.length, MAX_ROW_COUNT)
    : t('maintenance.timeZone.searchHint');

  return (
    <ListDialog
      title={t('maintenance.timeZone.label')}
      role="radiogroup"
      searchLabel={t('maintenance.timeZone.search')}
      query={query}
      onChangeQuery={setQuery}
      hint={hint}
      onClose={onClose}
    >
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
    </ListDialog>
  );
}
