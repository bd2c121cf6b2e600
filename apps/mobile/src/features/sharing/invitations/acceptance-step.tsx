import type { InvitationPreview } from '@sdc/contracts';
import { router } from 'expo-router';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, Form, FormFields, Notice, SubmitButton, Text, useZodForm } from '../../../ui';
import { DISPLAY_NAME_FIELD, nameFormSchema } from '../people/display-name';
import { useDisplayNameQuery } from '../people/people-queries';

export interface InvitationStepProps {
  token: string;
  preview: InvitationPreview;
}

function findObstacle({ inviter, email }: InvitationPreview, userEmail: string): string | null {
  if (inviter.email === userEmail) return t('invitations.received.ownInvitation');
  return email === null || email === userEmail
    ? null
    : t('invitations.received.otherAddress', { email });
}

export function AcceptanceStep({
  token,
  preview,
  userEmail,
}: InvitationStepProps & { userEmail: string }) {
  const { authService, peopleService } = useServices();
  const hasNoName = useDisplayNameQuery().data === null;
  const obstacle = findObstacle(preview, userEmail);
  const form = useZodForm({
    schema: nameFormSchema,
    defaultValues: { displayName: '' },
    onSubmit: async ({ displayName }) => {
      // Saved first, because the notification of the inviter contains it.
      if (displayName !== undefined) await peopleService.setDisplayName(displayName);
      await peopleService.acceptInvitation(token, preview.inviter.email);
      router.dismissTo('/');
    },
  });

  return (
    <>
      <Notice message={obstacle} />
      {obstacle === null && (
        <Form>
          {hasNoName && <FormFields form={form} fields={[DISPLAY_NAME_FIELD]} />}
          <SubmitButton form={form} label={t('invitations.received.accept')} />
        </Form>
      )}
      <Button
        variant="tonal"
        label={t('invitations.received.dismiss')}
        onPress={() => router.dismissTo('/')}
      />
      <Text variant="bodyMedium" color="onSurfaceVariant" align="center">
        {t('invitations.received.signedInAs', { email: userEmail })}
      </Text>
      <Button
        variant="text"
        label={t('invitations.received.switchAccount')}
        onPress={() => void authService.signOut()}
      />
    </>
  );
}
