import type { Param } from '@sdc/contracts';
import { Text, type TextVariant } from '../../ui';
import { getParamUnit } from '../controls';

/** A longer number is set in the next smaller size. */
const MAX_SHORT_TEXT_LENGTH = 4;
const THIN_SPACE = '\u202F';

const VARIANTS_BY_SIZE = {
  tile: { short: 'headlineMedium', long: 'titleLarge', unit: 'bodyMedium' },
  hero: { short: 'displaySmall', long: 'headlineMedium', unit: 'titleLarge' },
} satisfies Record<string, Record<string, TextVariant>>;

interface ReadingProps {
  param: Param;
  numberText: string;
  size: keyof typeof VARIANTS_BY_SIZE;
}

/** A large number, followed by the unit of `param`. */
export function Reading({ param, numberText, size }: ReadingProps) {
  const variants = VARIANTS_BY_SIZE[size];
  const unit = getParamUnit(param);
  return (
    <Text variant={numberText.length > MAX_SHORT_TEXT_LENGTH ? variants.long : variants.short}>
      {numberText}
      {unit !== undefined && (
        <Text variant={variants.unit} weight="medium" color="onSurfaceVariant">
          {THIN_SPACE + unit}
        </Text>
      )}
    </Text>
  );
}
