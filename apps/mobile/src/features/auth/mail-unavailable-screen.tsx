import { t } from '../../i18n';
import { Button, EmptyState, navigateBack, Screen } from '../../ui';

export function MailUnavailableScreen({ flow }: { flow: 'signUp' | 'reset' }) {
  return (
    <Screen title={t(`auth.${flow}.title`)} width="form" parentHref="/sign-in">
      <EmptyState
        illustration="icon"
        icon="email-off-outline"
        title={t('auth.mailUnavailable')}
        message={t(`auth.${flow}.mailUnavailable`)}
        action={<Button label={t('auth.backToSignIn')} onPress={() => navigateBack('/sign-in')} />}
      />
    </Screen>
  );
}
