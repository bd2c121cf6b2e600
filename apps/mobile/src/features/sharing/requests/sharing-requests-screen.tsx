import { router, useLocalSearchParams } from 'expo-router';
import { t } from '../../../i18n';
import { Screen, SegmentedControl } from '../../../ui';
import { NotificationsLink, useMarkRequestsRead } from '../../notifications';
import { SnapshotGate } from '../../loading-states';
import { RequestList } from './request-list';

const TAB_OPTIONS = (['incoming', 'outgoing'] as const).map((value) => ({
  value,
  label: t(`sharing.requests.tabs.${value}`),
}));

export function SharingRequestsScreen() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const direction = tab === 'outgoing' ? 'outgoing' : 'incoming';
  useMarkRequestsRead({ isEnabled: direction === 'incoming' });

  return (
    <Screen
      title={t('sharing.requests.title')}
      isScrollable={false}
      subheader={
        <>
          <NotificationsLink />
          <SegmentedControl
            role="tablist"
            label={t('sharing.requests.title')}
            options={TAB_OPTIONS}
            value={direction}
            onValueChange={(value) => router.setParams({ tab: value })}
          />
        </>
      }
    >
      <SnapshotGate>
        <RequestList direction={direction} />
      </SnapshotGate>
    </Screen>
  );
}
