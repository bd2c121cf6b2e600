import { emailSchema, labelSchema, nodeSelectionSchema, shareTermsSchema } from '@sdc/contracts';
import { z } from 'zod';
import { useServerState } from '../../../services';
import { useZodForm } from '../../../ui';
import { useIsAdmin } from '../../admin';
import { allowBlank } from '../people/display-name';
import { useInvitationCreation } from '../people/people-queries';

const invitationFormSchema = z.object({
  label: allowBlank(labelSchema),
  email: allowBlank(emailSchema),
  /** Null for all nodes. */
  nodeIds: nodeSelectionSchema.nullable(),
  excludedNodeIds: nodeSelectionSchema,
  terms: shareTermsSchema,
});

/** Without SMTP, an administrator's invitation admits only the address that it names. */
export function useIsAddressNeeded(): boolean {
  const canSendEmail = useServerState().info?.canSendEmail;
  return useIsAdmin() && canSendEmail === false;
}

export function useInvitationForm() {
  const { mutateAsync: createInvitation, isSuccess: isCreated } = useInvitationCreation();
  const form = useZodForm({
    schema: invitationFormSchema,
    defaultValues: {
      label: '',
      email: '',
      nodeIds: null,
      excludedNodeIds: [],
      terms: { accessLevel: 'control', accessExpiresAt: null },
    },
    onSubmit: ({ nodeIds, excludedNodeIds, terms, ...recipient }) =>
      createInvitation({
        ...recipient,
        ...terms,
        ...(nodeIds ? { nodeIds } : { includesAllNodes: true, excludedNodeIds }),
      }),
  });
  return { form, isCreated };
}
