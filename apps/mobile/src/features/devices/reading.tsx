import { formatMagnitude, getDisplayUnit, toDisplayValue, type Param } from '@sdc/contracts';
import { Text, useWindowLayout, type TextVariant } from '../../ui';
import { useValueFormat } from '../controls/eager';

/** A longer number is set in the next smaller size. */
const MAX_SHORT_TEXT_LENGTH = 5;
const TILE_DIGIT_COUNT = 3;
const THIN_SPACE = '\u202F';

const VARIANTS_BY_SIZE = {
  tile: { regular: 'headlineSmall', reduced: 'titleLarge', unit: 'bodyMedium' },
  hero: { regular: 'displaySmall', reduced: 'headlineMedium', unit: 'titleLarge' },
} satisfies Record<string, Record<string, TextVariant>>;

/** 21.537 becomes 21.5, and 1013.25 becomes 1013. */
function roundForTile(value: number): number {
  const isLarge = Math.abs(value) >= 10 ** (TILE_DIGIT_COUNT - 1);
  return isLarge ? Math.round(value) : Number(value.toPrecision(TILE_DIGIT_COUNT));
}

interface ReadingProps {
  param: Param;
  value: number;
  size: keyof typeof VARIANTS_BY_SIZE;
}

/** A large number, followed by its unit. A tile rounds it, unless the owner chose the decimals. */
export function Reading({ param, value, size }: ReadingProps) {
  const variants = VARIANTS_BY_SIZE[size];
  const { isNarrow } = useWindowLayout();
  const { temperatureUnit } = useValueFormat();
  const unit = getDisplayUnit(param, temperatureUnit);
  const numberText =
    size === 'tile' && param.decimalCount === null
      ? formatMagnitude(
          { ...param, unit },
          roundForTile(toDisplayValue(param, value, temperatureUnit)),
        )
      : formatMagnitude(param, value, temperatureUnit);
  const isReduced = isNarrow || numberText.length > MAX_SHORT_TEXT_LENGTH;
  return (
    <Text variant={isReduced ? variants.reduced : variants.regular}>
      {numberText}
      {unit !== null && (
        <Text variant={variants.unit} weight="medium" color="onSurfaceVariant">
          {THIN_SPACE + unit}
        </Text>
      )}
    </Text>
  );
}
