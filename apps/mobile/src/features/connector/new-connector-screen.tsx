import { apiTokenRequestSchema, canOpenDoor } from '@sdc/contracts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { t } from '../../i18n';
import { useNodeStore, type DirectoryEntry } from '../../services';
import { CheckboxRow, ListCard, Notice, Screen, Section, SubmitButton, useZodForm } from '../../ui';
import { NodeScopeField, NodeStep, useTokenCreation } from '../api-tokens';
import { SnapshotGate } from '../loading-states';
import { formatNameList, listDeviceNames } from '../sharing';
import { ADAPTERS, CONNECTOR_TOKEN_NAME } from './connector-settings';
import { CreatedConnectorScreen, type CreatedConnector } from './created-connector-screen';

const formSchema = z.object({
  adapters: z.array(z.enum(ADAPTERS)).min(1, t('connector.form.noAdapter')),
});

function useDoorNodeIds(): string[] {
  return useNodeStore(
    useShallow(({ nodesById }) =>
      [...nodesById.values()].flatMap(({ id, devices }) => (devices.some(canOpenDoor) ? id : [])),
    ),
  );
}

/** `nodes` is null for all nodes. */
function DoorNotice({ nodes }: { nodes: DirectoryEntry[] | null }) {
  const doorNodeIds = useDoorNodeIds();
  if (nodes === null)
    return (
      <Notice tone="error" icon="shield-alert-outline" message={t('connector.form.allDoors')} />
    );
  const names = listDeviceNames(nodes.filter(({ id }) => doorNodeIds.includes(id)));
  if (names.length > 0) {
    const message = t('connector.form.includedDoors', { names: formatNameList(names) });
    return <Notice tone="error" icon="shield-alert-outline" message={message} />;
  }
  const hasDoors = doorNodeIds.length > 0;
  return <Notice message={t(hasDoors ? 'connector.form.omittedDoors' : 'connector.form.access')} />;
}

export function NewConnectorScreen() {
  const directory = useNodeStore((state) => state.directory);
  const doorNodeIds = useDoorNodeIds();
  const createToken = useTokenCreation();
  // Undefined until the user chooses, and null for all nodes.
  const [chosenNodes, setChosenNodes] = useState<DirectoryEntry[] | null>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [connector, setConnector] = useState<CreatedConnector | null>(null);
  const nodes =
    chosenNodes === undefined
      ? directory.filter(({ id }) => !doorNodeIds.includes(id))
      : chosenNodes;
  const nodeIds = nodes?.map(({ id }) => id);
  const nodeProblem = apiTokenRequestSchema.shape.nodeIds.safeParse(nodeIds).error?.issues[0];
  const form = useZodForm({
    schema: formSchema,
    defaultValues: { adapters: [] },
    onSubmit: async ({ adapters }) => {
      if (nodeProblem) return;
      const { token } = await createToken({
        name: CONNECTOR_TOKEN_NAME,
        scopes: ['control'],
        nodeIds,
      });
      setConnector({ token, adapters });
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'adapters' });
  const { value: adapters, onChange: setAdapters } = field;

  if (connector) return <CreatedConnectorScreen {...connector} />;
  if (isPickerOpen) {
    const closePicker = () => setIsPickerOpen(false);
    return <NodeStep initialNodes={nodes ?? []} onSelect={setChosenNodes} onClose={closePicker} />;
  }
  return (
    <Screen
      title={t('connector.form.title')}
      width="form"
      parentHref="/settings/connector"
      footer={<SubmitButton form={form} label={t('apiTokens.form.submit')} />}
    >
      <Section title={t('connector.form.adapters')}>
        <ListCard>
          {ADAPTERS.map((adapter) => (
            <CheckboxRow
              key={adapter}
              title={t(`connector.adapters.${adapter}.title`)}
              subtitle={t(`connector.adapters.${adapter}.requirement`)}
              value={adapters.includes(adapter)}
              onValueChange={(isSelected) =>
                setAdapters(
                  ADAPTERS.filter((name) =>
                    name === adapter ? isSelected : adapters.includes(name),
                  ),
                )
              }
            />
          ))}
        </ListCard>
        <Notice tone="error" message={fieldState.error?.message ?? null} />
      </Section>
      <SnapshotGate>
        <NodeScopeField
          nodes={nodes}
          canPickNodes={directory.length > 0}
          onSelectAllNodes={() => setChosenNodes(null)}
          onPickNodes={() => setIsPickerOpen(true)}
        />
        <Notice tone="error" message={nodeProblem?.message ?? null} />
        <DoorNotice nodes={nodes} />
      </SnapshotGate>
    </Screen>
  );
}
