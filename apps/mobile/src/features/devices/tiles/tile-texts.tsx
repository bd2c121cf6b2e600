import type { PropsWithChildren } from 'react';
import { t } from '../../../i18n';
import { Text, useTimeAgo } from '../../../ui';
import type { NodeStatus } from './use-node-status';

/** The narrowest tile shows a longer value on two lines, which leaves none for its label. */
const MAX_ONE_LINE_LENGTH = 16;

export function TileNote({ children }: PropsWithChildren) {
  return (
    <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={2}>
      {children}
    </Text>
  );
}

export function OfflineNote({ onlineChangedAt, isSetupUnfinished }: NodeStatus) {
  const time = useTimeAgo(onlineChangedAt);
  return (
    <TileNote>
      {isSetupUnfinished ? t('nodes.setupUnfinished.title') : t('devices.tile.lastSeen', { time })}
    </TileNote>
  );
}

export function TileState({ text, isAlert = false }: { text: string; isAlert?: boolean }) {
  return (
    <Text
      variant={isAlert ? 'labelLarge' : 'bodyMedium'}
      color={isAlert ? 'error' : 'onSurfaceVariant'}
      numberOfLines={2}
    >
      {text}
    </Text>
  );
}

/** The label gives way to a long value. */
export function LabeledValue({ label, text }: { label?: string; text: string }) {
  return (
    <>
      {label !== undefined && text.length <= MAX_ONE_LINE_LENGTH && (
        <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
          {label}
        </Text>
      )}
      <Text variant="labelLarge" numberOfLines={3}>
        {text}
      </Text>
    </>
  );
}
