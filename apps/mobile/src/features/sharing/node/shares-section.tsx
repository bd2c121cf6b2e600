import { formatNameWithEmail, type Node, type Share, type ShareTerms } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { isNodeActionAllowed, useServices } from '../../../services';
import {
  Avatar,
  Button,
  ConfirmationDialog,
  ListCard,
  ListRow,
  Section,
  Text,
  useSnackbar,
} from '../../../ui';
import { ScheduleReminder } from '../schedule-reminder';
import { formatNameList, formatShareTerms, listDeviceNames } from '../share-format';
import { TermsDialog } from './terms-dialog';

interface ShareRowProps {
  node: Node;
  share: Share;
  onAccessReduced: () => void;
}

function ShareRow({ node, share, onAccessReduced }: ShareRowProps) {
  const { email, userId } = share;
  const { sharingService } = useServices();
  const showSnackbar = useSnackbar();
  const [openDialog, setOpenDialog] = useState<'terms' | 'removal' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  async function removeShare() {
    await sharingService.removeShare({ nodeId: node.id, userId });
    showSnackbar(t('sharing.people.removed', { email }));
    onAccessReduced();
  }

  async function saveTerms(changes: Partial<ShareTerms>) {
    await sharingService.updateShare({ nodeId: node.id, userId }, changes);
    showSnackbar(t('sharing.people.changed', { email }));
    const access = { ...share, ...changes, role: 'secondary' as const };
    if (!isNodeActionAllowed({ ...node, access }, 'schedule')) onAccessReduced();
  }

  return (
    <>
      <ListRow
        leading={<Avatar email={email} displayName={share.displayName} />}
        title={formatNameWithEmail(share)}
        subtitle={formatShareTerms(share)}
        onPress={() => setOpenDialog('terms')}
        action={
          <Button
            variant="destructiveText"
            size="small"
            label={t('sharing.people.remove')}
            aria-label={t('sharing.people.removeLabel', { email })}
            onPress={() => setOpenDialog('removal')}
          />
        }
      />
      {openDialog === 'terms' && (
        <TermsDialog share={share} onSave={saveTerms} onClose={closeDialog} />
      )}
      {openDialog === 'removal' && (
        <ConfirmationDialog
          isDestructive
          title={t('sharing.people.removeTitle')}
          message={t('sharing.people.removeMessage', {
            email,
            names: formatNameList(listDeviceNames([node])),
          })}
          confirmLabel={t('sharing.people.confirmRemoval')}
          onConfirm={removeShare}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function SharesSection({ node }: { node: Node }) {
  const [hasReducedAccess, setHasReducedAccess] = useState(false);
  return (
    <Section title={t('sharing.people.title')}>
      {hasReducedAccess && <ScheduleReminder nodeId={node.id} />}
      <ListCard dividerInset="disc">
        <ListRow
          leading={<Avatar email={node.primaryEmail} />}
          title={node.primaryEmail}
          subtitle={t('sharing.people.owner')}
        />
        {node.shares.map((share) => (
          <ShareRow
            key={share.userId}
            node={node}
            share={share}
            onAccessReduced={() => setHasReducedAccess(true)}
          />
        ))}
      </ListCard>
      {node.shares.length > 0 && (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('sharing.people.changeHint')}
        </Text>
      )}
    </Section>
  );
}
