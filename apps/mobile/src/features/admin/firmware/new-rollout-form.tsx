import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { t } from '../../../i18n';
import { useIdempotencyKey } from '../../../services';
import {
  Card,
  DetailLine,
  FormTextField,
  LeaveGuard,
  Screen,
  Select,
  SubmitButton,
} from '../../../ui';
import { useAdminCommand } from '../admin-queries';
import type { SelectedNode } from '../fleet/fleet-selection';
import { QueryContent } from '../query-content';
import { CompatibilityNotices, formatNodeNames, useCompatibilityQuery } from './compatibility';
import { describeImage, useImagesQuery } from './image-details';
import { ImageUpload } from './image-upload';
import { SafetyFields, TimingFields } from './rollout-fields';
import { useRolloutForm } from './use-rollout-form';

interface NewRolloutFormProps {
  nodes: SelectedNode[];
  onStarted?: () => void;
}

function ImageSelect(props: { value: string; onValueChange: (imageId: string) => void }) {
  return (
    <QueryContent query={useImagesQuery()}>
      {(images) =>
        images.length > 0 && (
          <Select
            {...props}
            label={t('rollouts.form.image')}
            placeholder={t('rollouts.form.imagePlaceholder')}
            options={images.map((image) => ({
              value: image.id,
              label: image.label,
              description: describeImage(image),
            }))}
          />
        )
      }
    </QueryContent>
  );
}

function useNewRollout({ nodes, onStarted }: NewRolloutFormProps, imageId: string) {
  const runCommand = useAdminCommand();
  const idempotencyKey = useIdempotencyKey();
  const [rolloutId, setRolloutId] = useState<string | null>(null);
  const [refusedImageId, setRefusedImageId] = useState<string | null>(null);
  const image = useImagesQuery().data?.find(({ id }) => id === imageId);
  const compatibility = useCompatibilityQuery(image, nodes);
  const form = useRolloutForm(image, async (settings) => {
    const body = { ...settings, imageId, nodeIds: nodes.map(({ id }) => id), idempotencyKey };
    await runCommand(async (api) => setRolloutId((await api.createRollout({ body })).id));
    onStarted?.();
  });

  // An effect, so that the leave guard is inactive by then.
  useEffect(() => {
    if (rolloutId !== null) router.replace(`/admin/rollouts/${rolloutId}`);
  }, [rolloutId]);

  const isUsable = image && (compatibility.data?.some((node) => node.isCompatible) ?? true);
  const refusal = t(image ? 'rollouts.form.noCompatibleNode' : 'rollouts.form.imageRequired');
  const refusedSubmission = {
    isSubmitting: false,
    submitError: refusedImageId === imageId ? refusal : null,
    submitForm: () => setRefusedImageId(imageId),
  };
  // After a lost response, the nodes can be incompatible because this rollout has updated them.
  const wasSent = form.isSubmitting || form.submitError !== null;
  return {
    form,
    image,
    compatibility,
    submission: isUsable || wasSent ? form : refusedSubmission,
    hasUnsavedInput: form.formState.isDirty && rolloutId === null,
  };
}

export function NewRolloutForm(props: NewRolloutFormProps) {
  const { nodes } = props;
  const [imageId, setImageId] = useState('');
  const { form, image, compatibility, submission, hasUnsavedInput } = useNewRollout(props, imageId);
  const isSingleNode = nodes.length === 1;
  const submitLabel = isSingleNode
    ? t('rollouts.form.submitOne')
    : t('rollouts.form.submit', { count: nodes.length });
  return (
    <Screen
      title={t('firmware.updateFirmware')}
      subtitle={formatNodeNames(nodes)}
      parentHref="/admin"
      footer={<SubmitButton form={submission} label={submitLabel} />}
    >
      <Card>
        <ImageSelect value={imageId} onValueChange={setImageId} />
        {image && <DetailLine icon="chip" text={describeImage(image)} />}
        <ImageUpload onUploaded={({ id }) => setImageId(id)} />
      </Card>
      {image && <CompatibilityNotices image={image} nodes={nodes} query={compatibility} />}
      {!isSingleNode && <SafetyFields form={form} />}
      <TimingFields form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="releaseNotes"
          label={t('rollouts.form.releaseNotes')}
          hint={t('rollouts.form.releaseNotesHint')}
          multiline
          numberOfLines={3}
        />
      </Card>
      <LeaveGuard
        isActive={hasUnsavedInput}
        title={t('rollouts.form.discardTitle')}
        message={t('rollouts.form.discardMessage')}
        confirmLabel={t('rollouts.form.discard')}
        cancelLabel={t('rollouts.form.keepEditing')}
      />
    </Screen>
  );
}
