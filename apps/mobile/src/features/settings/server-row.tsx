import { useState } from 'react';
import { t } from '../../i18n';
import { Dialog, Icon, ListRow, Text } from '../../ui';
import { QrCode } from '../sharing';

/** Shows the server's address, and the QR code that the sign-in screen of a phone scans. */
export function ServerRow({ serverUrl }: { serverUrl: string }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="server-outline"
        title={t('settings.server.label')}
        subtitle={serverUrl}
        trailing={<Icon name="qrcode" />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('settings.server.title')} onClose={() => setIsDialogOpen(false)}>
          <Text color="onSurfaceVariant">{t('settings.server.instructions')}</Text>
          <QrCode text={serverUrl} label={t('settings.server.codeLabel')} />
          <Text selectable weight="medium" align="center">
            {serverUrl}
          </Text>
        </Dialog>
      )}
    </>
  );
}
