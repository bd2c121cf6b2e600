import type { Invitation } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Button,
  Card,
  ConfirmationDialog,
  DetailLine,
  spacing,
  Text,
  useTimeUntil,
} from '../../../ui';
import { describeAllNodes, formatDeviceNames, getTermsIcon } from '../people/access-text';
import { useInvitationLinks, usePeopleCommand } from '../people/people-queries';
import { useOwnedNodes } from '../picker/use-node-selection';
import { formatShareTerms } from '../share-format';
import { InvitationLink, InvitationQrCode } from './invitation-link';

export function PendingInvitationCard({ invitation }: { invitation: Invitation }) {
  const { id, label, email, nodeIds, excludedNodeIds, signupMethod } = invitation;
  const url = useInvitationLinks()[id];
  const ownedNodes = useOwnedNodes();
  const timeUntil = useTimeUntil(invitation.expiresAt);
  const cancellation = usePeopleCommand(useServices().peopleService.cancelInvitation);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = label ?? t('invitations.pending.unnamed');

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.summary}>
        {url !== undefined && <InvitationQrCode url={url} />}
        <View style={styles.details}>
          <Text variant="titleMedium">{name}</Text>
          <Text variant="bodyMedium">
            {nodeIds
              ? formatDeviceNames(ownedNodes, nodeIds)
              : describeAllNodes(ownedNodes, excludedNodeIds)}
          </Text>
          <DetailLine icon={getTermsIcon(invitation)} text={formatShareTerms(invitation)} />
          <DetailLine icon="clock-outline" text={t('sharing.requests.expiry', { timeUntil })} />
          {email !== null && (
            <DetailLine icon="email-outline" text={t('invitations.pending.boundTo', { email })} />
          )}
        </View>
      </View>
      {url === undefined ? (
        <DetailLine icon="information-outline" text={t('invitations.pending.linkUnavailable')} />
      ) : (
        <InvitationLink url={url} signupMethod={signupMethod} />
      )}
      <Button
        variant="destructiveText"
        size="small"
        label={t('invitations.pending.cancel')}
        aria-label={t('invitations.pending.cancelLabel', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          isDestructive
          title={t('invitations.pending.cancelTitle')}
          message={t('invitations.pending.cancelMessage')}
          confirmLabel={t('invitations.pending.cancel')}
          cancelLabel={t('invitations.pending.keep')}
          onConfirm={() => cancellation.mutateAsync(id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
