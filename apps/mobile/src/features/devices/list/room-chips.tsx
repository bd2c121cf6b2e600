import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Chip, sizes, spacing, useTheme, useWindowLayout } from '../../../ui';

interface RoomChipsProps {
  rooms: readonly string[];
  selectedRoom: string | null;
  onSelectRoom: (room: string | null) => void;
}

export function RoomChips({ rooms, selectedRoom, onSelectRoom }: RoomChipsProps) {
  const { isCompact, screenMargin } = useWindowLayout();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('devices.rooms')}
      showsHorizontalScrollIndicator={!isCompact}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { backgroundColor: colors.background }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
    >
      <Chip
        label={t('devices.allRooms')}
        isSelected={selectedRoom === null}
        onPress={() => onSelectRoom(null)}
      />
      {rooms.map((room) => (
        <View
          key={room}
          onLayout={({ nativeEvent: { layout } }) => {
            // Reveals the room that the URL has selected.
            if (room === selectedRoom)
              scrollRef.current?.scrollTo({ x: layout.x - 2 * sizes.touchTarget, animated: false });
          }}
        >
          <Chip
            label={room}
            isSelected={room === selectedRoom}
            onPress={() => onSelectRoom(room)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
});
