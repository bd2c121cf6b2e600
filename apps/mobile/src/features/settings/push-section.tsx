import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, ListCard, ListRow, Section, SwitchRow, useSnackbar } from '../../ui';

export function PushSection() {
  const { pushService } = useServices();
  const { status } = useStore(pushService.state);
  const showSnackbar = useSnackbar();
  const pushMutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? pushService.enablePush() : pushService.disablePush(),
    onError: () => showSnackbar(t('settings.push.failed')),
  });
  if (status === 'unavailable') return null;

  return (
    <Section title={t('settings.push.section')}>
      <ListCard>
        {status === 'blocked' ? (
          <ListRow
            icon="bell-off-outline"
            title={t('settings.push.label')}
            subtitle={t('settings.push.blocked')}
            action={
              <Button
                variant="text"
                size="small"
                label={t('settings.push.openSettings')}
                onPress={() => void Linking.openSettings()}
              />
            }
          />
        ) : (
          <SwitchRow
            icon="bell-outline"
            title={t('settings.push.label')}
            subtitle={t('settings.push.description')}
            value={pushMutation.isPending ? pushMutation.variables : status === 'enabled'}
            isBusy={pushMutation.isPending}
            onValueChange={(isEnabled) => {
              if (!pushMutation.isPending) pushMutation.mutate(isEnabled);
            }}
          />
        )}
      </ListCard>
    </Section>
  );
}
