import { formatNameWithEmail, type Member } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useNodeStore, useServices } from '../../../services';
import { ConfirmationDialog, ListCard, ListRow } from '../../../ui';
import { describeOwnerNodes } from './access-text';
import { usePeopleCommand } from './people-queries';
import { PersonRow } from './person-row';

/** Someone who shares nodes with the user. */
export function OwnerCard({ owner }: { owner: Member }) {
  const directory = useNodeStore((state) => state.directory);
  const { mutateAsync: leaveOwner } = usePeopleCommand(useServices().peopleService.leaveOwner);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatNameWithEmail(owner);

  return (
    <>
      <ListCard role="group" aria-label={name}>
        <PersonRow
          person={owner}
          description={describeOwnerNodes(directory, owner)}
          access={owner}
        />
        <ListRow
          icon="exit-to-app"
          tone="error"
          title={t('people.owners.leave')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmationDialog
          isDestructive
          title={t('people.owners.leaveTitle')}
          message={t('people.owners.leaveMessage', { name })}
          confirmLabel={t('people.owners.confirmLeaving')}
          onConfirm={() => leaveOwner(owner.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
