import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useAuthState, useServices } from '../../services';
import {
  Avatar,
  Button,
  Card,
  getErrorMessage,
  ListCard,
  ListRow,
  Screen,
  Section,
  spacing,
  Text,
  useSnackbar,
} from '../../ui';
import { ConnectorSection } from '../connector';
import { AdminRow } from '../admin';
import { ChannelsRow } from '../channels';
import { DisplayNameRow, PeopleRow, ShareDevicesRow } from '../sharing';
import { HomeSection } from './home-section';
import { ServerRow } from './server-row';
import { TemperatureSection } from './temperature-section';

export function SettingsScreen() {
  const { authService } = useServices();
  const authState = useAuthState();
  const showSnackbar = useSnackbar();
  const signOutMutation = useMutation({
    mutationFn: () => authService.signOut(),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  if (authState.status !== 'signedIn') return null;
  const { user, serverUrl } = authState;

  return (
    <Screen variant="tab" title={t('settings.title')}>
      <Card style={styles.profile}>
        <Avatar email={user.email} />
        <View accessible style={styles.profileTexts}>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t('settings.signedInAs')}
          </Text>
          <Text variant="titleMedium">{user.email}</Text>
        </View>
      </Card>
      <AdminRow />
      <HomeSection />
      <Section title={t('sharing.title')}>
        <ListCard dividerInset="icon">
          <PeopleRow />
          <ShareDevicesRow />
        </ListCard>
      </Section>
      <Section title={t('channels.section')}>
        <ListCard>
          <ChannelsRow />
        </ListCard>
      </Section>
      <TemperatureSection />
      <ConnectorSection />
      <Section title={t('settings.account')}>
        <ListCard dividerInset="icon">
          <DisplayNameRow />
          <ListRow
            icon="lock-outline"
            title={t('settings.password.title')}
            onPress={() => router.navigate('/settings/password')}
          />
          <ListRow
            icon="devices"
            title={t('settings.sessions.title')}
            subtitle={t('settings.sessions.description')}
            onPress={() => router.navigate('/settings/sessions')}
          />
          <ListRow
            icon="key-outline"
            title={t('apiTokens.title')}
            subtitle={t('apiTokens.description')}
            onPress={() => router.navigate('/settings/tokens')}
          />
          <ListRow
            icon="account-remove-outline"
            title={t('settings.deletion.title')}
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard dividerInset="icon">
          <ServerRow serverUrl={serverUrl} />
          <ListRow
            icon="update"
            title={t('firmware.list.title')}
            onPress={() => router.navigate('/updates')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.appVersion')}
            value={Constants.expoConfig?.version}
          />
        </ListCard>
      </Section>
      <Button
        variant="tonal"
        icon="logout"
        label={t('settings.signOut')}
        isLoading={signOutMutation.isPending}
        onPress={() => signOutMutation.mutate()}
        style={styles.signOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center' },
  profileTexts: { flex: 1 },
  signOut: { marginTop: spacing.md },
});
