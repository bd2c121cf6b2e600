import type { PropsWithChildren } from 'react';
import { t } from '../../../i18n';
import { Button, ListSkeleton, Notice, Section, TextField } from '../../../ui';
import { describeError } from '../error-description';
import { useDeviceSearch } from './use-device-search';

interface DeviceSearchProps {
  /** `isUserChoice` is true for the one device that was picked in a browser's chooser. */
  onResult: (deviceNames: string[], isUserChoice: boolean) => void;
}

/** A Bluetooth search by name prefix. `children` list its results. */
export function DeviceSearch({ onResult, children }: PropsWithChildren<DeviceSearchProps>) {
  const search = useDeviceSearch(onResult);
  return (
    <>
      <TextField
        type="verbatim"
        autoComplete="off"
        icon="bluetooth"
        label={t('provisioning.search.prefix')}
        hint={search.usesChooser ? t('provisioning.search.chooserHint') : undefined}
        value={search.prefix}
        onChangeText={search.setPrefix}
        enterKeyHint="search"
        onSubmitEditing={search.startSearch}
      />
      <Section
        title={t('provisioning.search.results')}
        action={
          <Button
            variant={search.usesChooser ? 'tonal' : 'text'}
            size="small"
            icon="magnify"
            label={t('provisioning.search.action')}
            isLoading={search.isSearching}
            onPress={search.startSearch}
          />
        }
      >
        {search.error && <Notice tone="error" {...describeError(search.error)} />}
        {search.isEmpty && (
          <Notice
            title={t('provisioning.search.empty.title')}
            message={t('provisioning.search.empty.message')}
          />
        )}
        {search.isSearching && !search.usesChooser ? <ListSkeleton /> : children}
      </Section>
    </>
  );
}
