import type { Node } from '@sdc/contracts';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Button, SearchField, spacing, Text, useColumnStyle, VirtualList } from '../../ui';
import { DeviceActionCard } from './device-action-card';
import { getDeviceKey, type DeviceAction } from './device-actions';
import { DevicePickerDialog, type DevicePickerProps } from './device-picker-dialog';
import { PowerButtons } from './power-buttons';
import { useActionSearch } from './use-action-search';

const TYPICAL_CARD_HEIGHT = 240;
const MAX_CARD_COUNT_WITHOUT_SEARCH = 8;

interface ActionEditorProps extends DevicePickerProps {
  /** Returns the nodes whose devices the picker offers, as they are when it opens. */
  listNodes: () => Node[];
  /** For a form in which there is no other device to choose. */
  isPickerHidden?: boolean;
  submitCount: number;
}

/** The scrolling body of an `EditorScreen`: the fields in `children`, then a card per device. */
export function ActionEditor({
  listNodes,
  isPickerHidden,
  submitCount,
  children,
  ...pickerProps
}: PropsWithChildren<ActionEditorProps>) {
  const { nodeAction, value, onChange } = pickerProps;
  const columnStyle = useColumnStyle('form');
  const [pickerNodes, setPickerNodes] = useState<Node[] | null>(null);
  const { query, setQuery, matches, listRef } = useActionSearch(value, submitCount);

  function replaceActions(replacements: Map<DeviceAction, DeviceAction>) {
    onChange(value.map((action) => replacements.get(action) ?? action));
  }

  function renderCard({ item: action }: { item: DeviceAction }) {
    return (
      <View style={styles.item}>
        <DeviceActionCard
          nodeAction={nodeAction}
          action={action}
          onChange={(newAction) => replaceActions(new Map([[action, newAction]]))}
          onRemove={() => onChange(value.filter((item) => item !== action))}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.item}>
      {children}
      {!isPickerHidden && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('automations.actions.chooseDevices')}
          onPress={() => setPickerNodes(listNodes())}
        />
      )}
      {(value.length > MAX_CARD_COUNT_WITHOUT_SEARCH || query !== '') && (
        <>
          <SearchField label={t('devices.search')} value={query} onChangeText={setQuery} />
          <PowerButtons nodeAction={nodeAction} actions={matches} onChange={replaceActions} />
        </>
      )}
      {query !== '' && matches.length === 0 && (
        <Text color="onSurfaceVariant">{t('common.noMatches')}</Text>
      )}
    </View>
  );

  return (
    <>
      <VirtualList
        isForm
        ref={listRef}
        data={matches}
        extraData={value}
        keyExtractor={getDeviceKey}
        renderItem={renderCard}
        typicalRowHeight={TYPICAL_CARD_HEIGHT}
        ListHeaderComponent={header}
        contentContainerStyle={columnStyle}
      />
      {pickerNodes && (
        <DevicePickerDialog
          {...pickerProps}
          nodes={pickerNodes}
          onClose={() => setPickerNodes(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md, paddingBottom: spacing.md } });
