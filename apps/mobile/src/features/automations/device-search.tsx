import type { ComponentProps } from 'react';
import { t } from '../../i18n';
import { TextField } from '../../ui';

type DeviceSearchFieldProps = Pick<
  ComponentProps<typeof TextField>,
  'value' | 'onChangeText' | 'style'
>;

export function DeviceSearchField(props: DeviceSearchFieldProps) {
  return (
    <TextField
      type="verbatim"
      icon="magnify"
      label={t('automations.actions.searchDevices')}
      placeholder={t('automations.actions.searchDevices')}
      isLabelHidden
      {...props}
    />
  );
}

/** Returns the note under a list of matches, or null if the list needs none. */
export function describeOmittedMatches(matchCount: number, shownCount: number): string | null {
  if (matchCount === 0) return t('common.noMatches');
  const count = matchCount - shownCount;
  return count > 0 ? t('automations.actions.moreMatches', { count }) : null;
}
