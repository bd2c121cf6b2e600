import { normalizeParamValue, type ParamValue } from '@sdc/contracts';
import { useState, type PropsWithChildren } from 'react';
import { z } from 'zod';
import { t } from '../../../i18n';
import { FormDialog, FormFields, useDeviceAppearance, useZodForm } from '../../../ui';
import { ParamControl } from '../../controls';
import type { DeviceParam } from '../sentence/device-params';

export interface ValueDialogProps<Value> {
  title: string;
  value: Value;
  /** The caller closes the dialog. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

interface DraftDialogProps {
  title: string;
  /** Prevents `onDone`, and appears once the user has pressed Done. */
  error?: string | null;
  onDone: () => unknown;
  onClose: () => void;
}

/** A dialog for controls that hold no typed text. */
export function DraftDialog({
  error = null,
  onDone,
  ...dialogProps
}: PropsWithChildren<DraftDialogProps>) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const form = {
    isSubmitting: false,
    submitError: isSubmitted ? error : null,
    submitForm: () => (error === null ? onDone() : setIsSubmitted(true)),
  };
  return <FormDialog {...dialogProps} form={form} confirmLabel={t('common.done')} />;
}

export function ParamValueDialog(props: ValueDialogProps<ParamValue> & { target: DeviceParam }) {
  const { title, target, onSubmit, onClose } = props;
  const [value, setValue] = useState(props.value);
  const palette = useDeviceAppearance(target.device);
  const result = normalizeParamValue(target.param, value);
  return (
    <DraftDialog
      title={title}
      error={result.isValid ? null : result.message}
      onDone={() => onSubmit(value)}
      onClose={onClose}
    >
      <ParamControl {...target} isFormField palette={palette} value={value} onChange={setValue} />
    </DraftDialog>
  );
}

export function TextDialog(
  props: PropsWithChildren<ValueDialogProps<string> & { schema: z.ZodType<string, string> }>,
) {
  const { title, value, schema, onSubmit, onClose, children } = props;
  const form = useZodForm({
    schema: z.object({ text: schema }),
    defaultValues: { text: value },
    onSubmit: ({ text }) => onSubmit(text),
  });
  return (
    <FormDialog title={title} form={form} confirmLabel={t('common.done')} onClose={onClose}>
      {children}
      <FormFields
        form={form}
        fields={[
          { name: 'text', label: title, isLabelHidden: true, autoFocus: true, autoComplete: 'off' },
        ]}
      />
    </FormDialog>
  );
}
