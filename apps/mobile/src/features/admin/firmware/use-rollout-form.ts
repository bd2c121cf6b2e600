import {
  newRolloutSchema,
  ROLLOUT_DEFAULTS,
  type FirmwareImage,
  type NewRollout,
  type UpdateTimeWindow,
} from '@sdc/contracts';
import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { t } from '../../../i18n';
import { useZodForm } from '../../../ui';

type RolloutSettings = Omit<NewRollout, 'imageId' | 'nodeIds' | 'idempotencyKey'>;
export type RolloutForm = ReturnType<typeof useRolloutForm>;

const { shape } = newRolloutSchema;
const countSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, t('rollouts.form.wholeNumber'))
  .transform(Number);

const formSchema = z
  .object({
    canaryCount: countSchema.pipe(shape.canaryCount.unwrap()),
    observationMinutes: countSchema
      .transform((minutes) => minutes * secondsInMinute)
      .pipe(shape.observationSeconds.unwrap()),
    maxFailureCount: countSchema.pipe(shape.maxFailureCount.unwrap()),
    maxDownloadCount: countSchema.pipe(shape.maxDownloadCount.unwrap()),
    requiresApproval: z.boolean(),
    timeWindow: z.custom<UpdateTimeWindow | null>().pipe(shape.timeWindow.unwrap()),
    releaseNotes: shape.releaseNotes.unwrap(),
  })
  .transform(({ observationMinutes: observationSeconds, ...settings }) => ({
    ...settings,
    observationSeconds,
  }));

/** Until it is edited, `canaryCount` follows the default for `image`. */
export function useRolloutForm(
  image: FirmwareImage | undefined,
  onSubmit: (settings: RolloutSettings) => Promise<void>,
) {
  const values = {
    canaryCount: String(ROLLOUT_DEFAULTS[image?.isArduino ? 'arduinoCanaryCount' : 'canaryCount']),
    observationMinutes: String(ROLLOUT_DEFAULTS.observationSeconds / secondsInMinute),
    maxFailureCount: String(ROLLOUT_DEFAULTS.maxFailureCount),
    maxDownloadCount: String(ROLLOUT_DEFAULTS.maxDownloadCount),
    requiresApproval: false,
    timeWindow: null,
    releaseNotes: '',
  };
  return useZodForm({ schema: formSchema, defaultValues: values, currentValues: values, onSubmit });
}
