import { t } from '../../i18n';
import type { AdminApi } from '../../services';
import { ConfirmationDialog, useSnackbar } from '../../ui';
import { useAdminCommand } from './admin-queries';

type Command = (api: AdminApi, id: string) => Promise<void>;

function defineUserUpdate(body: { isAdmin?: boolean; isDisabled?: boolean }): Command {
  return (api, id) => api.updateUser({ params: { id }, body });
}

const COMMANDS = {
  releaseNode: (api, nodeId) => api.releaseFleetNode({ params: { nodeId } }),
  revokeNode: (api, nodeId) => api.revokeFleetNode({ params: { nodeId } }),
  grantAdmin: defineUserUpdate({ isAdmin: true }),
  revokeAdmin: defineUserUpdate({ isAdmin: false }),
  disableUser: defineUserUpdate({ isDisabled: true }),
  enableUser: defineUserUpdate({ isDisabled: false }),
  deleteUser: (api, id) => api.deleteUser({ params: { id } }),
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;

interface CommandDialogProps {
  command: CommandName;
  /** The node or user. */
  target: { id: string; name: string };
  onClose: () => void;
}

export function CommandDialog({ command, target: { id, name }, onClose }: CommandDialogProps) {
  const runCommand = useAdminCommand();
  const showSnackbar = useSnackbar();
  return (
    <ConfirmationDialog
      title={t(`admin.commands.${command}.title`, { name })}
      message={t(`admin.commands.${command}.message`)}
      confirmLabel={t(`admin.commands.${command}.action`)}
      isDestructive={command !== 'grantAdmin' && command !== 'enableUser'}
      onConfirm={async () => {
        await runCommand((api) => COMMANDS[command](api, id));
        showSnackbar(t(`admin.commands.${command}.done`, { name }));
      }}
      onClose={onClose}
    />
  );
}
