import { MAX_LABEL_LENGTH, normalizeLabel } from '@sdc/contracts';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import { Chip, spacing, TextField } from '../../ui';

interface RoomFieldProps {
  placeholder?: string;
  value: string;
  onChangeText: (room: string) => void;
}

/** Takes a new room's name, and offers the account's rooms as chips. */
export function RoomField({ placeholder, value, onChangeText }: RoomFieldProps) {
  const rooms = useNodeStore((state) => state.rooms);
  return (
    <View>
      <TextField
        label={t('provisioning.room')}
        placeholder={placeholder}
        maxLength={MAX_LABEL_LENGTH}
        value={value}
        onChangeText={onChangeText}
      />
      {rooms.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('provisioning.existingRooms')}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rooms}
        >
          {rooms.map((room) => (
            <Chip
              key={room}
              label={room}
              isSelected={room === normalizeLabel(value)}
              onPress={() => onChangeText(room)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rooms: { gap: spacing.sm, paddingTop: spacing.xs } });
