import { useState } from 'react';
import { t } from '../../i18n';
import { matchesSearchQuery } from '../formatting/search-query';
import { RadioRow } from '../inputs/selection-rows';
import { ListDialog } from './list-dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown under `label` in the list. */
  description?: string;
}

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
    <ListDialog
      title={title}
      role="radiogroup"
      searchLabel={options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? t('common.search') : null}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      items={matchingOptions}
      getKey={(option) => String(option.value)}
      renderRow={(option) => (
        <RadioRow
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onValueChange(option.value);
            onClose();
          }}
        />
      )}
    />
  );
}
