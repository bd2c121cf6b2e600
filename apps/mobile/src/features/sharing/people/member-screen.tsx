import {
  getPersonName,
  nodeSelectionSchema,
  type Member,
  type MemberChanges,
} from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useServices, type DirectoryEntry } from '../../../services';
import {
  ConfirmationDialog,
  EmptyState,
  getErrorMessage,
  ListCard,
  ListRow,
  navigateBack,
  Notice,
  Screen,
  SwitchRow,
  useSnackbar,
} from '../../../ui';
import { SnapshotGate } from '../../loading-states';
import { TermsDialog } from '../node/terms-dialog';
import { NodeSelectionStep } from '../picker/node-selection-step';
import { useOwnedNodes } from '../picker/use-node-selection';
import {
  describeMemberNodes,
  describeMemberTerms,
  getTermsIcon,
  listUnsharedNodeIds,
} from './access-text';
import { PeoplePlaceholder } from './people-placeholder';
import { usePeopleCommand, usePeopleQuery } from './people-queries';

function useMemberUpdate(member: Member) {
  const { peopleService } = useServices();
  const showSnackbar = useSnackbar();
  return usePeopleCommand(async (changes: MemberChanges) => {
    await peopleService.updateMember(member.id, changes);
    showSnackbar(t('people.member.changed', { name: getPersonName(member) }));
  });
}

/** Sends only the differences, so that saving cannot undo a change made elsewhere. */
function MemberNodeStep({ member, onClose }: { member: Member; onClose: () => void }) {
  const ownedNodes = useOwnedNodes();
  const { mutateAsync: updateMember } = useMemberUpdate(member);
  const [initialIds] = useState(() => new Set(member.nodeIds));

  function saveSelection(nodes: DirectoryEntry[]) {
    const selectedIds = new Set(nodes.map(({ id }) => id));
    return updateMember({
      addNodeIds: [...selectedIds].filter((id) => !initialIds.has(id)),
      removeNodeIds: ownedNodes
        .map(({ id }) => id)
        .filter((id) => initialIds.has(id) && !selectedIds.has(id)),
    });
  }

  return (
    <NodeSelectionStep
      title={t('people.member.chooseDevices')}
      nodes={ownedNodes}
      initialNodeIds={member.nodeIds}
      schema={nodeSelectionSchema.min(member.includesAllNodes ? 0 : 1)}
      onSelect={saveSelection}
      onClose={onClose}
    />
  );
}

function MemberAccess({ member, onPickNodes }: { member: Member; onPickNodes: () => void }) {
  const { peopleService } = useServices();
  const showSnackbar = useSnackbar();
  const ownedNodes = useOwnedNodes();
  const [openDialog, setOpenDialog] = useState<'terms' | 'removal' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const name = getPersonName(member);
  const termsUpdate = useMemberUpdate(member);
  const scopeUpdate = useMemberUpdate(member);
  const removal = usePeopleCommand(async () => {
    await peopleService.removeMember(member.id);
    showSnackbar(t('people.member.removed', { name }));
    navigateBack('/people');
  });

  // The switch concerns new nodes only, so the nodes that the member lacks now become exceptions.
  function changeScope(includesAllNodes: boolean) {
    const removeNodeIds = includesAllNodes ? listUnsharedNodeIds(ownedNodes, member) : [];
    scopeUpdate.mutate({ includesAllNodes, removeNodeIds });
  }

  // The dialog shows one set of terms, which then applies to every node.
  const { accessLevel, accessExpiresAt, hasMixedTerms } = member;
  const shownTerms = hasMixedTerms ? { accessLevel, accessExpiresAt } : {};

  return (
    <>
      <ListCard dividerInset="icon">
        <ListRow
          icon="devices"
          title={t('people.member.devices')}
          subtitle={describeMemberNodes(ownedNodes, member)}
          disabled={ownedNodes.length === 0}
          onPress={onPickNodes}
        />
        <SwitchRow
          icon="plus"
          title={t('people.member.newDevices')}
          subtitle={t('people.member.newDevicesHint')}
          value={member.includesAllNodes}
          disabled={scopeUpdate.isPending}
          onValueChange={changeScope}
        />
        <ListRow
          icon={getTermsIcon(member)}
          title={t('people.member.access')}
          subtitle={describeMemberTerms(member)}
          onPress={() => setOpenDialog('terms')}
        />
      </ListCard>
      <Notice tone="error" message={scopeUpdate.error && getErrorMessage(scopeUpdate.error)} />
      <ListCard>
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('people.member.remove')}
          onPress={() => setOpenDialog('removal')}
        />
      </ListCard>
      {openDialog === 'terms' && (
        <TermsDialog
          share={member}
          onSave={(changes) => termsUpdate.mutateAsync({ ...shownTerms, ...changes })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'removal' && (
        <ConfirmationDialog
          isDestructive
          title={t('people.member.removeTitle', { name })}
          message={t('people.member.removeMessage')}
          confirmLabel={t('sharing.people.confirmRemoval')}
          onConfirm={() => removal.mutateAsync()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const missingMemberState = (
  <EmptyState
    illustration="icon"
    icon="account-remove-outline"
    title={t('people.member.missingTitle')}
    message={t('people.member.missingMessage')}
  />
);

export function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePeopleQuery();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const member = query.data?.members.find((candidate) => candidate.id === id);
  if (member && isPickerOpen) {
    return <MemberNodeStep member={member} onClose={() => setIsPickerOpen(false)} />;
  }

  const placeholder = query.data ? missingMemberState : <PeoplePlaceholder query={query} />;
  return (
    <Screen
      title={member ? getPersonName(member) : t('people.title')}
      subtitle={member?.displayName && member.email}
      width="form"
      parentHref="/people"
    >
      <SnapshotGate>
        {member ? (
          <MemberAccess member={member} onPickNodes={() => setIsPickerOpen(true)} />
        ) : (
          placeholder
        )}
      </SnapshotGate>
    </Screen>
  );
}
