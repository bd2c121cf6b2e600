import type { PropsWithChildren, ReactNode } from 'react';
import { t } from '../../../i18n';
import { useNodeStore, type DeviceSummary } from '../../../services';
import { Screen, useWindowLayout } from '../../../ui';
import { AddDeviceButton } from '../../device-links';
import { BellButton } from '../../notifications';

function describeSummary(summary: DeviceSummary): string | undefined {
  if (summary.deviceCount === 0) return undefined;
  return t(summary.offlineCount === 0 ? 'devices.summary' : 'devices.summaryWithOffline', {
    ...summary,
  });
}

interface DeviceListLayoutProps {
  isLoading: boolean;
  searchBar: ReactNode;
}

/** Subscribes to the summary itself, so that a change of its counts does not re-render `children`. */
export function DeviceListLayout({
  isLoading,
  searchBar,
  children,
}: PropsWithChildren<DeviceListLayoutProps>) {
  const summary = useNodeStore((state) => state.summary);
  const { isExpanded } = useWindowLayout();

  return (
    <Screen
      variant="tab"
      width="full"
      isScrollable={false}
      title={t('devices.title')}
      subtitle={isLoading ? t('common.loading') : describeSummary(summary)}
      subheader={!isExpanded && searchBar}
      actions={
        <>
          {isExpanded && searchBar}
          <BellButton />
          <AddDeviceButton isInHeader />
        </>
      }
    >
      {children}
    </Screen>
  );
}
