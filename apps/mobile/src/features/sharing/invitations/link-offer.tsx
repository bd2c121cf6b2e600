import { labelSchema, type ShareTerms } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Button, getErrorMessage, Notice } from '../../../ui';
import { useInvitationCreation } from '../people/people-queries';
import { InvitationLink, InvitationQrCode } from './invitation-link';
import { useIsAddressNeeded } from './use-invitation-form';

interface LinkOfferProps {
  email: string;
  nodeIds: string[];
  terms: ShareTerms;
}

/** Turns a request to an address without an account into an invitation with the same content. */
export function LinkOffer({ email, nodeIds, terms }: LinkOfferProps) {
  const { mutate: createInvitation, data: invitation, error, isPending } = useInvitationCreation();
  const recipient = useIsAddressNeeded() ? { email } : { label: labelSchema.safeParse(email).data };

  return invitation ? (
    <>
      <InvitationQrCode url={invitation.url} />
      <InvitationLink url={invitation.url} signupMethod={invitation.signupMethod} />
    </>
  ) : (
    <>
      <Button
        variant="tonal"
        icon="qrcode"
        label={t('invitations.offer')}
        isLoading={isPending}
        onPress={() => createInvitation({ ...recipient, ...terms, nodeIds })}
      />
      <Notice tone="error" message={error && getErrorMessage(error)} />
    </>
  );
}
