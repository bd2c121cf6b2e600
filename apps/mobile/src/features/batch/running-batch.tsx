import type { BatchSettings } from '@sdc/provisioning';
import { use, useState } from 'react';
import { t } from '../../i18n';
import { useIsServerReachable } from '../../services';
import { LeaveGuard, Notice, ScreenBannerContext } from '../../ui';
import { ClaimDialog } from '../provisioning';
import { DeviceSources } from './device-sources';
import { FailureDialog, type RowFailure } from './failure-dialog';
import { ImportDialog } from './import-dialog';
import { NetworkPromptScreen } from './network-screens';
import { QueueScreen } from './queue-screen';
import { countRows } from './queue-progress';
import { SearchDialog } from './search-dialog';
import { useBatchQueue } from './use-batch-queue';

type OpenDialog = { type: 'search' | 'import' } | { type: 'failure'; failure: RowFailure };

/** Holds the dialogs above both screens, so that a prompt never discards what is being typed. */
export function RunningBatch({ settings }: { settings: BatchSettings }) {
  const { queue, rows, prompt, isRadioInUse, addTarget } = useBatchQueue(settings);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const banner = use(ScreenBannerContext);
  const isOnHotspot = rows.some((row) => row.status === 'running' && row.transport === 'softap');
  const isServerReachable = useIsServerReachable();
  const { rowCount, addedCount } = countRows(rows);
  const closeDialog = () => setDialog(null);

  return (
    <ScreenBannerContext value={isOnHotspot ? null : banner}>
      {prompt?.type === 'credentials' ? (
        <NetworkPromptScreen queue={queue} prompt={prompt} />
      ) : (
        <QueueScreen
          queue={queue}
          rows={rows}
          onShowFailure={(failure) => setDialog({ type: 'failure', failure })}
        >
          <DeviceSources
            addTarget={addTarget}
            onSearch={() => setDialog({ type: 'search' })}
            onImport={() => setDialog({ type: 'import' })}
          />
          {isOnHotspot && !isRadioInUse && !isServerReachable && (
            <Notice message={t('provisioning.progress.leaveHotspot')} />
          )}
        </QueueScreen>
      )}
      {dialog?.type === 'import' && <ImportDialog addTarget={addTarget} onClose={closeDialog} />}
      {dialog?.type === 'search' && prompt === null && (
        <SearchDialog {...{ queue, isRadioInUse, addTarget }} onClose={closeDialog} />
      )}
      {dialog?.type === 'failure' && (
        <FailureDialog queue={queue} failure={dialog.failure} onClose={closeDialog} />
      )}
      {/* iOS presents one modal at a time. */}
      {prompt?.type === 'claimConfirmation' && dialog === null && (
        <ClaimDialog
          deviceName={prompt.deviceName}
          readiness={prompt.readiness}
          onConfirm={() => queue.confirmClaim()}
          onDecline={() => queue.declineClaim()}
        />
      )}
      <LeaveGuard
        isActive={addedCount < rowCount}
        title={t('batch.leave.title')}
        message={t('batch.leave.message', { count: rowCount - addedCount })}
        confirmLabel={t('batch.leave.confirm')}
        cancelLabel={t('batch.leave.cancel')}
      />
    </ScreenBannerContext>
  );
}
