import { newShareRequestSchema, shareTermsSchema } from '@sdc/contracts';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { useSnackbar, useZodForm } from '../../ui';
import { listOmittedNodes } from './share-conflicts';
import { formatNameList, listDeviceNames, type NamedNode } from './share-format';

const shareFormSchema = newShareRequestSchema
  .pick({ toEmail: true })
  .extend({ terms: shareTermsSchema });

export type ShareForm = ReturnType<typeof useShareForm>;

export function useShareForm(nodes: readonly NamedNode[], onSent: () => void) {
  const { nodeStore, sharingService } = useServices();
  const showSnackbar = useSnackbar();

  return useZodForm({
    schema: shareFormSchema,
    defaultValues: { toEmail: '', terms: { accessLevel: 'control', accessExpiresAt: null } },
    onSubmit: async ({ toEmail: email, terms }) => {
      const omittedNodes = listOmittedNodes(nodeStore.state.getState(), nodes, email);
      const nodeIds = nodes.filter((node) => !omittedNodes.includes(node)).map(({ id }) => id);
      await sharingService.createShareRequest({ nodeIds, toEmail: email, ...terms });
      const names = formatNameList(listDeviceNames(omittedNodes));
      showSnackbar(
        omittedNodes.length === 0
          ? t('sharing.form.sent', { email })
          : t('sharing.form.sentPartly', { email, names }),
      );
      onSent();
    },
    fieldByErrorCode: {
      user_not_found: 'toEmail',
      already_shared: 'toEmail',
      share_request_pending: 'toEmail',
      // The server's clock decides whether the end time is in the future.
      invalid_request: 'terms',
    },
  });
}
