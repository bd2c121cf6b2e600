import type { Node } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { t } from '../../i18n';
import { useNode, useNodeStore, type DirectoryEntry } from '../../services';
import { Button, CardStack, EmptyState, OptionDialog, ScrollColumn, Section } from '../../ui';
import { CreateButton } from '../action-editor';
import { getNodeHref } from '../device-links';
import { SnapshotGate } from '../loading-states';
import { openScheduleEditor, ScheduleEntries } from './schedule-entries';
import { findScheduleList } from './schedule-list';
import { canHaveSchedules, describeAccessRestriction } from './schedule-rules';

const TYPICAL_GROUP_HEIGHT = 150;

function useMatchingNodes(isMatch: (node: Node) => boolean): DirectoryEntry[] {
  return useNodeStore(
    useShallow(({ directory, nodesById }) =>
      directory.filter(({ id }) => {
        const node = nodesById.get(id);
        return node !== undefined && isMatch(node);
      }),
    ),
  );
}

function hasSchedules(node: Node): boolean {
  return Boolean(findScheduleList(node)?.entries.length);
}

function canAddSchedule(node: Node): boolean {
  return node.online && canHaveSchedules(node) && describeAccessRestriction(node) === null;
}

function NewScheduleButton({ isInHeader }: { isInHeader?: boolean }) {
  const nodes = useMatchingNodes(canAddSchedule);
  const [isChoosing, setIsChoosing] = useState(false);
  if (nodes.length === 0) return null;
  return (
    <>
      <CreateButton kind="schedule" isInHeader={isInHeader} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <OptionDialog
          title={t('rules.templates.slots.device')}
          options={nodes.map(({ id, name, room }) => ({
            value: id,
            label: [name, room].filter(Boolean).join(' · '),
          }))}
          value={null}
          onValueChange={(nodeId) => openScheduleEditor(nodeId)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function NodeGroup({ nodeId }: { nodeId: string }) {
  const node = useNode(nodeId);
  const list = node && findScheduleList(node);
  if (!node || !list) return null;
  return (
    <Section
      title={[node.name, !node.online && t('common.offline')].filter(Boolean).join(' · ')}
      action={
        <Button
          variant="text"
          size="small"
          label={t('automations.manage')}
          aria-label={t('automations.manageLabel', { name: node.name })}
          onPress={() => router.push(getNodeHref(nodeId, 'schedules'))}
        />
      }
    >
      <ScheduleEntries node={node} list={list} />
    </Section>
  );
}

/** An empty list has the button in its content instead. */
export function SchedulesHeaderAction() {
  return useMatchingNodes(hasSchedules).length > 0 && <NewScheduleButton isInHeader />;
}

/** The schedules of every accessible node. */
export function AllSchedules() {
  const nodes = useMatchingNodes(hasSchedules);
  return (
    <SnapshotGate>
      {nodes.length > 0 ? (
        <CardStack
          items={nodes}
          renderCard={({ id }) => <NodeGroup nodeId={id} />}
          typicalCardHeight={TYPICAL_GROUP_HEIGHT}
        />
      ) : (
        <ScrollColumn>
          <EmptyState
            icon="clock-outline"
            title={t('schedules.empty')}
            message={t('schedules.introduction')}
            action={<NewScheduleButton />}
          />
        </ScrollColumn>
      )}
    </SnapshotGate>
  );
}
