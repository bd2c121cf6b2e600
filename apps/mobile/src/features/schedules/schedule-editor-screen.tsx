import type { Node } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { t } from '../../i18n';
import { useNodeTimeZone, useServices } from '../../services';
import {
  EmptyState,
  FormTextField,
  ListCard,
  ListRow,
  navigateBack,
  Notice,
  Screen,
  Section,
  Switch,
} from '../../ui';
import {
  ActionEditor,
  EditorScreen,
  capturePrimarySetting,
  hasSettings,
  useFirstLiveValue,
} from '../action-editor';
import { describeNodeTimeZone } from '../maintenance';
import { getNodeHref } from '../device-links';
import { NodeGuard, NodePlaceholder } from '../loading-states';
import { ConflictNotice } from './conflict-notice';
import type { ScheduleValues } from './schedule-form';
import { findEntry, type ScheduleEntry } from './schedule-list';
import { planScheduleSave } from './schedule-operations';
import { describeAccessRestriction } from './schedule-rules';
import {
  createRetryPlanner,
  describeScheduleFailure,
  generateEntryId,
  planRemoval,
  writeOperations,
  type OperationPlanner,
} from './schedule-writer';
import { TimingEditor } from './timing-editor';
import { useScheduleForm } from './use-schedule-form';

interface ScheduleFormProps {
  node: Node;
  initialEntry: ScheduleEntry | undefined;
}

function ScheduleForm({ node, initialEntry }: ScheduleFormProps) {
  const services = useServices();
  const timeZone = useNodeTimeZone(node);
  const [id] = useState(() => initialEntry?.id ?? generateEntryId(services));
  const [isRetry, setIsRetry] = useState(false);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const { form, entry, initialContent, ...conflict } = useScheduleForm(
    node,
    initialEntry,
    timeZone,
  );
  const shouldEnable = useController({ control: form.control, name: 'shouldEnable' });
  const timing = useController({ control: form.control, name: 'timing' });
  const actions = useController({ control: form.control, name: 'actions' });
  const devices = node.devices.filter(hasSettings);
  const isOnlyDeviceChosen =
    devices.length === 1 &&
    actions.field.value.some(({ deviceName }) => deviceName === devices[0]?.name);

  function renderConflict() {
    if (!entry)
      return initialEntry && <Notice tone="error" message={t('schedules.conflict.deleted')} />;
    return conflict.conflictingFields.length > 0 ? (
      <ConflictNotice nodeId={node.id} entry={entry} {...conflict} />
    ) : undefined;
  }

  async function writeSchedule(planOperations: OperationPlanner) {
    const failure = await writeOperations(
      services.nodeStore,
      { nodeId: node.id, id },
      planOperations,
    );
    setIsUnconfirmed(failure?.reason === 'not_confirmed');
    return failure && describeScheduleFailure(failure);
  }

  function saveSchedule(values: ScheduleValues) {
    const planOperations = (target: Node) => planScheduleSave(target, id, values, initialContent);
    setIsRetry(true);
    return writeSchedule(isRetry ? createRetryPlanner(planOperations) : planOperations);
  }

  return (
    <EditorScreen
      kind="schedule"
      storedName={(entry ?? initialEntry)?.name}
      subtitle={node.name}
      parentHref={getNodeHref(node.id, 'schedules')}
      form={form}
      formError={actions.fieldState.error?.message}
      conflictNotice={renderConflict()}
      isSaveUnconfirmed={isUnconfirmed}
      onSave={saveSchedule}
      onDelete={() => writeSchedule((target) => planRemoval(target, id))}
    >
      <ActionEditor
        nodeAction="schedule"
        value={actions.field.value}
        onChange={actions.field.onChange}
        listNodes={() => [node]}
        isPickerHidden={isOnlyDeviceChosen}
        createAction={capturePrimarySetting}
        submitCount={form.formState.submitCount}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('automations.name')}
          placeholder={t('schedules.namePlaceholder')}
          autoComplete="off"
        />
        {entry?.enabled === false && (
          <ListCard>
            <ListRow
              title={t('schedules.form.enable')}
              subtitle={t('schedules.form.disabled')}
              trailing={
                <Switch
                  label={t('schedules.form.enable')}
                  value={shouldEnable.field.value}
                  onValueChange={shouldEnable.field.onChange}
                />
              }
            />
          </ListCard>
        )}
        <Section title={t('schedules.form.when')}>
          <TimingEditor
            fields={timing.field.value}
            onChange={(changes) => timing.field.onChange({ ...timing.field.value, ...changes })}
            entry={entry ?? initialEntry}
            timeZoneText={describeNodeTimeZone(timeZone)}
            error={timing.fieldState.error?.message}
          />
        </Section>
        <Section title={t('schedules.form.action')} />
      </ActionEditor>
    </EditorScreen>
  );
}

function ScheduleLoader({ node }: { node: Node }) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const entry = useFirstLiveValue(id ? findEntry(node, id) : undefined);
  const restriction = describeAccessRestriction(node);
  if (restriction === null && (entry || !id)) {
    return <ScheduleForm node={node} initialEntry={entry} />;
  }

  const parentHref = getNodeHref(node.id, 'schedules');
  return (
    <Screen title={t('schedules.title')} subtitle={node.name} parentHref={parentHref}>
      {restriction === null ? (
        <NodePlaceholder
          closeMessage={t('schedules.unavailable')}
          onClose={() => navigateBack(parentHref)}
        />
      ) : (
        <EmptyState
          illustration="icon"
          icon="lock-outline"
          title={t('schedules.restrictions.title')}
          message={restriction}
        />
      )}
    </Screen>
  );
}

/** Edits the schedule in the `id` query parameter, or creates one without it. */
export function ScheduleEditorScreen() {
  return (
    <NodeGuard title={t('schedules.title')}>{(node) => <ScheduleLoader node={node} />}</NodeGuard>
  );
}
