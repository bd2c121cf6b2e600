import { z } from 'zod';
import { t } from '../../../i18n';
import { Button, FormTextField, useZodForm } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';
import { parsePopInput, POP_FIELD_PROPS } from '../pop-input';
import { StepHeading } from '../step-heading';
import { WizardScreen } from '../wizard-screen';

const popFormSchema = z.object({
  pop: z
    .string()
    .transform(parsePopInput)
    .pipe(z.string(t('provisioning.pop.required'))),
});

export function PopStep({ deviceName }: { deviceName: string }) {
  const { actor } = useAddDeviceFlow();
  const form = useZodForm({
    schema: popFormSchema,
    defaultValues: { pop: '' },
    onSubmit: ({ pop }) => actor.send({ type: 'submitPop', pop }),
  });

  return (
    <WizardScreen
      stepNumber={2}
      variant="back"
      footer={<Button label={t('common.continue')} onPress={form.submitForm} />}
    >
      <StepHeading
        title={t('provisioning.pop.title')}
        message={t('provisioning.pop.message', { deviceName })}
      />
      <FormTextField
        {...POP_FIELD_PROPS}
        control={form.control}
        name="pop"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </WizardScreen>
  );
}
