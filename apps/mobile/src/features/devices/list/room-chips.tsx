import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import { Chip, sizes, spacing, useWindowLayout } from '../../../ui';

/** The part of a chip's touch target that lies above or below its outline. */
const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

interface RoomChipsProps {
  rooms: readonly string[];
  selectedRoom: string | null;
  onSelectRoom: (room: string | null) => void;
}

export function RoomChips({ rooms, selectedRoom, onSelectRoom }: RoomChipsProps) {
  const { isCompact, isExpanded, screenMargin, tileGap } = useWindowLayout();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('devices.rooms')}
      showsHorizontalScrollIndicator={!isCompact}
      keyboardShouldPersistTaps="handled"
      style={[
        styles.scrollView,
        !isExpanded && styles.underSearchBar,
        { marginBottom: tileGap - TARGET_PADDING },
      ]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
    >
      <Chip
        label={t('devices.allRooms')}
        isSelected={selectedRoom === null}
        onPress={() => onSelectRoom(null)}
      />
      {rooms.map((room) => (
        <Chip
          key={room}
          label={room}
          isSelected={room === selectedRoom}
          onPress={() => onSelectRoom(room)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  underSearchBar: { marginTop: -TARGET_PADDING },
  chips: { gap: spacing.sm },
});
