import { formatQuantity, type Param, type UsageAmount } from '@sdc/contracts';
import { t } from '../../i18n';
import type { Period } from './period';

/** A difference of two float32 totals has noise in its later digits. */
function roundUsage(value: number): number {
  return value < 1 ? Number(value.toPrecision(2)) : Number(value.toFixed(value < 100 ? 1 : 0));
}

export function formatUsage(
  param: Param,
  { value, isEstimated, isIncomplete }: UsageAmount,
): string {
  if (value === null) return t('history.noReading');
  const amount = formatQuantity(param, param.decimalCount === null ? roundUsage(value) : value);
  if (isEstimated) return t(`history.usage.${isIncomplete ? 'aboutOrMore' : 'about'}`, { amount });
  return isIncomplete ? t('history.usage.atLeast', { amount }) : amount;
}

/** Returns "8% less than the week before", or null unless both totals are complete. */
export function describeUsageChange(
  total: UsageAmount,
  previousTotal: UsageAmount,
  period: Period,
) {
  const { value } = total;
  const previousValue = previousTotal.value ?? 0;
  if (value === null || previousValue === 0) return null;
  if (total.isIncomplete || previousTotal.isIncomplete) return null;

  const percent = Math.round((Math.abs(value - previousValue) / previousValue) * 100);
  const reference = t(
    `history.usage.${period.startMs === null ? 'sameTime' : 'before'}.${period.range}`,
  );
  if (percent === 0) return { isLess: false, text: t('history.usage.same', { reference }) };
  const isLess = value < previousValue;
  const amount = t(`history.usage.${isLess ? 'less' : 'more'}`, { percent, reference });
  const isEstimated = total.isEstimated || previousTotal.isEstimated;
  return { isLess, text: isEstimated ? t('history.usage.about', { amount }) : amount };
}
