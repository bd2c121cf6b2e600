import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '../../../i18n';
import { useNodeStore, type DeviceSummary } from '../../../services';
import { IconButton, Screen, SearchField, useWindowLayout } from '../../../ui';
import { AddDeviceButton } from '../../device-links';
import { BellButton } from '../../notifications/eager';

/** A narrower header has no space for the search button, so the field is always shown under it. */
const MIN_WIDTH_WITH_SEARCH_BUTTON = 372;

function describeSummary(summary: DeviceSummary): string | undefined {
  if (summary.deviceCount === 0) return undefined;
  return t(summary.offlineCount === 0 ? 'devices.summary' : 'devices.summaryWithOffline', {
    ...summary,
  });
}

interface DeviceListLayoutProps {
  isLoading: boolean;
  isSearchable: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** Subscribes to the summary itself, so that a change of its counts does not re-render `children`. */
export function DeviceListLayout({
  isLoading,
  isSearchable,
  query,
  onChangeQuery,
  children,
}: PropsWithChildren<DeviceListLayoutProps>) {
  const summary = useNodeStore((state) => state.summary);
  const { isExpanded } = useWindowLayout();
  const { width } = useWindowDimensions();
  const [wasSearchOpened, setWasSearchOpened] = useState(false);
  const hasSearchButton = !isExpanded && width >= MIN_WIDTH_WITH_SEARCH_BUTTON;
  const isSearchOpen = wasSearchOpened || query !== '' || !hasSearchButton;
  const searchField = isSearchable && isSearchOpen && (
    <SearchField
      label={t('devices.search')}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={wasSearchOpened}
      style={isExpanded && styles.headerField}
    />
  );

  function toggleSearch() {
    setWasSearchOpened(!isSearchOpen);
    onChangeQuery('');
  }

  return (
    <Screen
      variant="tab"
      width="full"
      isScrollable={false}
      title={t('devices.title')}
      subtitle={isLoading ? t('common.loading') : describeSummary(summary)}
      subheader={!isExpanded && searchField}
      actions={
        <>
          {isExpanded && searchField}
          {isSearchable && hasSearchButton && (
            <IconButton
              icon={isSearchOpen ? 'close' : 'magnify'}
              label={t(isSearchOpen ? 'home.closeSearch' : 'devices.search')}
              onPress={toggleSearch}
            />
          )}
          <BellButton />
          <AddDeviceButton isInHeader />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerField: { width: 280 } });
