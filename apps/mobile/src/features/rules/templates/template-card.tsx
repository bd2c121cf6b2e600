import { View } from 'react-native';
import {
  createThemedStyles,
  IconDisc,
  radii,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../../ui';
import { StatusLine, type Status } from '../status-line';

const MIN_CARD_WIDTH = 140;

interface TemplateCardProps {
  icon: IconName;
  /** Undefined for the outlined card of the blank rule. */
  fillColor?: string;
  title: string;
  description: string;
  status?: Status;
  disabled?: boolean;
  onPress: () => void;
}

export function TemplateCard(props: TemplateCardProps) {
  const { icon, fillColor, title, description, status, disabled, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, fillColor === undefined && styles.outlinedCard]}
    >
      <IconDisc icon={icon} backgroundColor={disabled ? undefined : fillColor} />
      <View style={styles.texts}>
        <Text variant="titleMedium" color={disabled ? 'onSurfaceVariant' : 'onSurface'}>
          {title}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {status && <StatusLine {...status} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: MIN_CARD_WIDTH,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  outlinedCard: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  texts: { flexGrow: 1, gap: 2 },
}));
