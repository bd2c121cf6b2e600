import { zodResolver } from '@hookform/resolvers/zod';
import type { Node } from '@sdc/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { NodeTimeZone } from '../../services';
import { buildNodeAction } from '../action-editor';
import { getEntryContent, listChangedFields, type ContentFieldName } from './schedule-content';
import { buildTiming, createDefaultValues, createScheduleFormSchema } from './schedule-form';
import { findEntry, type ScheduleEntry } from './schedule-list';

/**
 * A field that the user has not edited follows the node's reports. One that was also changed
 * elsewhere is a conflict, which the user resolves before saving.
 */
export function useScheduleForm(
  node: Node,
  initialEntry: ScheduleEntry | undefined,
  timeZone: NodeTimeZone,
) {
  const entry = initialEntry && findEntry(node, initialEntry.id);
  const form = useForm({
    resolver: zodResolver(createScheduleFormSchema(timeZone, entry)),
    defaultValues: createDefaultValues(node, initialEntry),
  });
  const [initialContent, setInitialContent] = useState(
    initialEntry && getEntryContent(initialEntry),
  );
  const [loadedFields, setLoadedFields] = useState<ContentFieldName[]>([]);
  const [name, timing, actions] = useWatch({
    control: form.control,
    name: ['name', 'timing', 'actions'],
  });

  function compareContents() {
    if (!entry || !initialContent) return { followedFields: [], conflictingFields: [] };
    const formContent = {
      name: name.trim(),
      timing: buildTiming(timing) ?? initialContent.timing,
      actions: buildNodeAction(node.id, actions),
    };
    const reportedContent = getEntryContent(entry);
    const editedFields = listChangedFields(initialContent, formContent);
    const unsavedFields = listChangedFields(reportedContent, formContent);
    const reportedFields = listChangedFields(initialContent, reportedContent);
    return {
      followedFields: reportedFields.filter((field) => !editedFields.includes(field)),
      conflictingFields: reportedFields.filter(
        (field) => editedFields.includes(field) && unsavedFields.includes(field),
      ),
    };
  }
  const { followedFields, conflictingFields } = compareContents();

  function acknowledgeFields(fields: ContentFieldName[]) {
    if (!entry || !initialContent || fields.length === 0) return;
    const reportedContent = getEntryContent(entry);
    const changes = Object.fromEntries(fields.map((field) => [field, reportedContent[field]]));
    setInitialContent({ ...initialContent, ...changes });
  }

  function loadFields(fields: ContentFieldName[]) {
    acknowledgeFields(fields);
    setLoadedFields(fields);
  }
  if (followedFields.length > 0) loadFields(followedFields);

  const resetFields = useEffectEvent((fields: ContentFieldName[]) => {
    const reportedValues = createDefaultValues(node, entry);
    for (const field of fields) form.resetField(field, { defaultValue: reportedValues[field] });
  });
  useEffect(() => resetFields(loadedFields), [loadedFields]);

  return {
    form,
    /** As last reported. Undefined for a new schedule and for one that has been deleted. */
    entry,
    initialContent,
    conflictingFields,
    keepEdits: () => acknowledgeFields(conflictingFields),
    discardEdits: () => loadFields(conflictingFields),
  };
}
