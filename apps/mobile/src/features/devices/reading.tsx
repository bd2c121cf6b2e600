import type { Param } from '@sdc/contracts';
import { Text, useWindowLayout, type TextVariant } from '../../ui';

/** A longer number is set in the next smaller size. */
const MAX_SHORT_TEXT_LENGTH = 4;
const THIN_SPACE = '\u202F';

const VARIANTS_BY_SIZE = {
  tile: { regular: 'headlineMedium', reduced: 'titleLarge', unit: 'bodyMedium' },
  hero: { regular: 'displaySmall', reduced: 'headlineMedium', unit: 'titleLarge' },
} satisfies Record<string, Record<string, TextVariant>>;

interface ReadingProps {
  param: Param;
  numberText: string;
  size: keyof typeof VARIANTS_BY_SIZE;
}

/** A large number, followed by the unit of `param`. */
export function Reading({ param, numberText, size }: ReadingProps) {
  const variants = VARIANTS_BY_SIZE[size];
  const { isNarrow } = useWindowLayout();
  const isReduced = isNarrow || numberText.length > MAX_SHORT_TEXT_LENGTH;
  const unit = param.unit;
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
