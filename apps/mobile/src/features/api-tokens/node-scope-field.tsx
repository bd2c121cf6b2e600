import { View } from 'react-native';
import { t } from '../../i18n';
import type { DirectoryEntry } from '../../services';
import { ListCard, RadioRow, Section } from '../../ui';
import { formatNameList, listDeviceNames } from '../sharing';

export interface NodeScopeFieldProps {
  /** Null for all nodes. */
  nodes: DirectoryEntry[] | null;
  canPickNodes: boolean;
  onSelectAllNodes: () => void;
  onPickNodes: () => void;
}

export function NodeScopeField(props: NodeScopeFieldProps) {
  const { nodes, canPickNodes, onSelectAllNodes, onPickNodes } = props;
  return (
    <Section title={t('apiTokens.form.devices')}>
      <View role="radiogroup" aria-label={t('apiTokens.form.devices')}>
        <ListCard>
          <RadioRow
            title={t('apiTokens.allDevices')}
            isSelected={nodes === null}
            onPress={onSelectAllNodes}
          />
          <RadioRow
            title={t('apiTokens.form.someDevices')}
            subtitle={nodes?.length ? formatNameList(listDeviceNames(nodes)) : undefined}
            isSelected={nodes !== null}
            disabled={!canPickNodes}
            onPress={onPickNodes}
          />
        </ListCard>
      </View>
    </Section>
  );
}
