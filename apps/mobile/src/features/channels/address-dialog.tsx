import { URL_SCHEMA_BY_CHANNEL_TYPE, type UrlChannelType } from '@sdc/contracts';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { t } from '../../i18n';
import { FormDialog, FormTextField, useZodForm } from '../../ui';
import { useChannelsReload } from './channel-queries';

interface AddressDialogProps {
  title: string;
  confirmLabel?: string;
  type: UrlChannelType;
  initialUrl: string;
  header?: ReactNode;
  footer?: ReactNode;
  onSave: (values: { url: string }) => Promise<void>;
  onClose: () => void;
}

export function AddressDialog(props: AddressDialogProps) {
  const { type, initialUrl, header, footer, onSave, ...dialogProps } = props;
  const reloadChannels = useChannelsReload();
  const form = useZodForm({
    schema: z.object({ url: URL_SCHEMA_BY_CHANNEL_TYPE[type] }),
    defaultValues: { url: initialUrl },
    // A failure may be only a lost response.
    onSubmit: (values) => onSave(values).finally(() => void reloadChannels()),
  });
  return (
    <FormDialog {...dialogProps} form={form}>
      {header}
      <FormTextField
        control={form.control}
        name="url"
        type="verbatim"
        inputMode="url"
        label={t(`channels.form.${type}.label`)}
        hint={t(`channels.form.${type}.hint`)}
        placeholder={t(`channels.form.${type}.example`)}
        onSubmitEditing={form.submitForm}
      />
      {footer}
    </FormDialog>
  );
}
