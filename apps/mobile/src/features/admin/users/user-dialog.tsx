import type { ManagedUser } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useAuthState } from '../../../services';
import { Dialog, ListRow, type IconName } from '../../../ui';
import { CommandDialog, type CommandName } from '../command-dialog';
import { PasswordResetDialog } from './user-forms';

type UserCommand = CommandName | 'resetPassword';

/** Administrators change their own password and delete their own account in Settings. */
export function UserDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }) {
  const isOwnAccount = useAuthState().user?.id === user.id;
  const [command, setCommand] = useState<UserCommand | null>(null);
  if (command === 'resetPassword') return <PasswordResetDialog user={user} onClose={onClose} />;
  if (command !== null) {
    return (
      <CommandDialog
        command={command}
        target={{ id: user.id, name: user.email }}
        onClose={onClose}
      />
    );
  }

  const renderRow = (name: UserCommand, icon: IconName) => (
    <ListRow
      icon={icon}
      title={t(`admin.commands.${name}.action`)}
      tone={name === 'deleteUser' ? 'error' : undefined}
      onPress={() => setCommand(name)}
    />
  );
  return (
    <Dialog title={user.email} contentType="rows" onClose={onClose}>
      {renderRow(user.isAdmin ? 'revokeAdmin' : 'grantAdmin', 'shield-account-outline')}
      {!isOwnAccount && (
        <>
          {renderRow('resetPassword', 'lock-outline')}
          {user.isDisabled
            ? renderRow('enableUser', 'account-check')
            : renderRow('disableUser', 'account-remove-outline')}
          {renderRow('deleteUser', 'trash-can-outline')}
        </>
      )}
    </Dialog>
  );
}
