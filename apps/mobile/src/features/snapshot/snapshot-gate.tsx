import type { PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { useNodeStore } from '../../services';
import { ScrollColumn } from '../../ui';
import { SnapshotPlaceholder } from './snapshot-placeholder';

/** Renders the list of a non-scrollable `Screen` once the store has cached or live data. */
export function SnapshotGate({ children }: PropsWithChildren) {
  const hasData = useNodeStore((state) => state.dataStatus !== 'loading');
  if (hasData) return children;

  return (
    <ScrollColumn>
      <SnapshotPlaceholder errorTitle={t('shell.loadFailed')} />
    </ScrollColumn>
  );
}
