import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useDeviceAppearance,
} from '../../../ui';
import { InputDialog } from '../dialogs/input-dialog';
import type { Phrase, PhraseInput } from '../sentence/phrase';

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface PhraseChipProps {
  phrase: Phrase<unknown>;
  title: string;
  onPress: () => void;
}

function PhraseChip({ phrase: { text, device, role }, title, onPress }: PhraseChipProps) {
  const styles = useStyles();
  const { icon, accentColor, containerColor } = useDeviceAppearance(device);
  const isOffer = role === 'offer';
  return (
    <Touchable
      aria-label={isOffer ? text : t('common.labelWithValue', { label: title, value: text })}
      onPress={onPress}
      style={styles.target}
      stateLayerStyle={styles.stateLayer}
    >
      <View
        style={[
          styles.chip,
          isOffer && styles.offer,
          device && { backgroundColor: containerColor },
        ]}
      >
        {device && <Icon name={icon} size={18} tintColor={accentColor} />}
        {isOffer && <Icon name="plus" size={18} color="primary" />}
        <Text variant="labelLarge" color={isOffer ? 'primary' : 'onSurface'} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

interface PhraseLineProps<Result> {
  phrases: Phrase<Result>[];
  onChange: (result: Result) => void;
}

/** A sentence whose values are chips that open their dialogs. */
export function PhraseLine<Result>({ phrases, onChange }: PhraseLineProps<Result>) {
  const styles = useStyles();
  const [openInput, setOpenInput] = useState<PhraseInput<Result>>();
  return (
    <View style={styles.line}>
      {phrases.map((phrase, index) => {
        const { word, text, input } = phrase;
        return (
          <View key={index} style={styles.phrase}>
            {word && <Text color="onSurfaceVariant">{t(`rules.sentence.words.${word}`)}</Text>}
            {input ? (
              <PhraseChip phrase={phrase} title={input.title} onPress={() => setOpenInput(input)} />
            ) : (
              <Text weight="semibold" style={styles.text}>
                {text}
              </Text>
            )}
          </View>
        );
      })}
      {openInput && (
        <InputDialog
          input={openInput}
          onChange={onChange}
          onClose={() => setOpenInput(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  phrase: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  target: {
    maxWidth: '100%',
    paddingVertical: TARGET_PADDING,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  stateLayer: { marginVertical: TARGET_PADDING },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  offer: { borderWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  text: { flexShrink: 1 },
}));
