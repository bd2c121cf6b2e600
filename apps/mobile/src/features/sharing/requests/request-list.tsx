import type { ShareRequest } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useNodeStore } from '../../../services';
import {
  Button,
  EmptyState,
  ScrollColumn,
  spacing,
  useColumnStyle,
  VirtualList,
} from '../../../ui';
import { ScheduleReminder } from '../schedule-reminder';
import { RequestCard, type RequestDirection } from './request-card';

const TYPICAL_CARD_HEIGHT = 280;

export function RequestList({ direction }: { direction: RequestDirection }) {
  const requests = useNodeStore((state) => state.shareRequests[direction]);
  const columnStyle = useColumnStyle();
  const [transferredNodeIds, setTransferredNodeIds] = useState<string[]>([]);

  function recordTransfer({ kind, nodeIds }: ShareRequest) {
    if (kind !== 'transfer') return;
    setTransferredNodeIds((previous) => [...new Set([...previous, ...nodeIds])]);
  }

  const reminders = (
    <>
      {transferredNodeIds.map((nodeId) => (
        <ScheduleReminder key={nodeId} nodeId={nodeId} style={styles.reminder} />
      ))}
    </>
  );

  if (requests.length === 0) {
    return (
      <ScrollColumn>
        {reminders}
        <EmptyState
          illustration="icon"
          icon="account-multiple-outline"
          title={t('sharing.requests.empty.title')}
          message={t(`sharing.requests.empty.${direction}`)}
          action={
            direction === 'outgoing' && (
              <Button label={t('sharing.picker.title')} onPress={() => router.navigate('/share')} />
            )
          }
        />
      </ScrollColumn>
    );
  }

  return (
    <VirtualList
      key={direction}
      data={requests}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RequestCard request={item} direction={direction} onAccepted={recordTransfer} />
        </View>
      )}
      typicalRowHeight={TYPICAL_CARD_HEIGHT}
      ListHeaderComponent={reminders}
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  reminder: { marginBottom: spacing.md },
});
