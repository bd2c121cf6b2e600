import { t } from '../../i18n';
import { useTimeAgo } from '../../ui';
import type { ControlProps } from './control-props';
import { formatParamValue, type FormatContext } from './param-format';

/** Returns "On", or "Last known: On". */
export function formatControlValue({
  param,
  value,
  isLastKnown,
  ...context
}: Pick<ControlProps, 'param' | 'value' | 'isLastKnown'> & FormatContext): string {
  const text = formatParamValue(param, value, context);
  return isLastKnown ? t('controls.lastKnown', { value: text }) : text;
}

/** The age of a reading that may be outdated. Belongs inside a `Text`. */
export function LastKnownAge({ updatedAt }: { updatedAt: string }) {
  return t('controls.lastKnownAt', { time: useTimeAgo(updatedAt) });
}
