import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { Button, EmptyState, Screen, ScrollColumn, SearchField } from '../../../ui';
import { SnapshotGate } from '../../loading-states';
import { listDeviceNames } from '../share-format';
import { NodePicker } from './node-picker';
import { getSelectionState } from './node-selection';
import type { useNodeSelection } from './use-node-selection';

interface NodePickerScreenProps {
  title: string;
  picker: ReturnType<typeof useNodeSelection>;
  footer: ReactNode;
  /** Shown if there is no node to choose from. */
  emptyState?: ReactNode;
  onBack?: () => void;
}

const noMatchesState = (
  <EmptyState
    illustration="icon"
    icon="magnify"
    title={t('common.noMatches')}
    message={t('sharing.picker.noMatches')}
  />
);

export function NodePickerScreen({
  picker,
  footer,
  emptyState,
  ...screenProps
}: NodePickerScreenProps) {
  const { query, setQuery, selection, hasNodes, matchingNodes, selectedNodes, toggleSelection } =
    picker;
  const count = listDeviceNames(selectedNodes).length;
  const hasMatches = matchingNodes.length > 0;
  const isAllSelected = getSelectionState(selection, matchingNodes) === true;

  return (
    <Screen
      {...screenProps}
      subtitle={hasNodes ? t('sharing.picker.selectedCount', { count }) : undefined}
      isScrollable={false}
      actions={
        hasMatches && (
          <Button
            variant="text"
            size="small"
            label={isAllSelected ? t('sharing.picker.clear') : t('sharing.picker.selectAll')}
            onPress={() => toggleSelection(matchingNodes)}
          />
        )
      }
      subheader={
        hasNodes && (
          <SearchField label={t('devices.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={hasNodes && footer}
    >
      <SnapshotGate>
        {hasMatches ? (
          <NodePicker nodes={matchingNodes} selection={selection} onToggle={toggleSelection} />
        ) : (
          <ScrollColumn>{hasNodes ? noMatchesState : emptyState}</ScrollColumn>
        )}
      </SnapshotGate>
    </Screen>
  );
}
