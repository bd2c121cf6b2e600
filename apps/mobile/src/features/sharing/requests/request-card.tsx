import { formatNameWithEmail, type PendingShareRequests, type ShareRequest } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  DetailLine,
  formatDateTime,
  spacing,
  Text,
  useTimeUntil,
} from '../../../ui';
import { DecisionButton } from '../decision-button';
import { FutureSharesNote } from '../people/new-device-notices';
import { formatNameList, listRequestedNames } from '../share-format';

const COLLAPSED_NAME_COUNT = 6;

export type RequestDirection = keyof PendingShareRequests;

function DeviceNames({ names }: { names: string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Text variant="titleMedium">
        {formatNameList(names, isExpanded ? names.length : COLLAPSED_NAME_COUNT)}
      </Text>
      {names.length > COLLAPSED_NAME_COUNT && (
        <Button
          variant="text"
          size="small"
          label={
            isExpanded
              ? t('sharing.requests.showFewer')
              : t('sharing.requests.showAll', { nameCount: names.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

function RequestTerms({ request }: { request: ShareRequest }) {
  const { kind, accessLevel, accessExpiresAt, expiresAt } = request;
  const timeUntil = useTimeUntil(expiresAt);
  return (
    <View style={styles.terms}>
      {kind === 'transfer' ? (
        <>
          <DetailLine icon="account-arrow-right-outline" text={t('sharing.requests.transfer')} />
          <DetailLine icon="shield-alert" text={t('sharing.requests.localControl')} />
        </>
      ) : (
        <>
          <DetailLine
            icon={accessLevel === 'view' ? 'eye-outline' : 'toggle-switch-outline'}
            text={t(`sharing.terms.levels.${accessLevel}`)}
          />
          <DetailLine
            icon="calendar-clock-outline"
            text={
              accessExpiresAt === null
                ? t('sharing.requests.noEnd')
                : t('sharing.requests.accessEnd', { time: formatDateTime(accessExpiresAt) })
            }
          />
        </>
      )}
      <DetailLine icon="clock-outline" text={t('sharing.requests.requestExpiry', { timeUntil })} />
    </View>
  );
}

interface RequestCardProps {
  request: ShareRequest;
  direction: RequestDirection;
  onAccepted: (request: ShareRequest) => void;
}

export function RequestCard({ request, direction, onAccepted }: RequestCardProps) {
  const email = direction === 'incoming' ? request.fromEmail : request.toEmail;
  const displayName = direction === 'incoming' ? request.fromDisplayName : undefined;
  return (
    <Card role="group" aria-label={email}>
      <View accessible style={styles.party}>
        <Avatar email={email} displayName={displayName} />
        <View style={styles.texts}>
          <Text weight="medium">{formatNameWithEmail({ email, displayName })}</Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {t(`sharing.requests.offers.${direction}.${request.kind}`)}
          </Text>
        </View>
      </View>
      <DeviceNames names={listRequestedNames(request.nodes)} />
      <RequestTerms request={request} />
      {direction === 'incoming' && request.kind === 'transfer' && <FutureSharesNote />}
      {direction === 'incoming' ? (
        <ButtonRow>
          <DecisionButton request={request} decision="decline" variant="tonal" />
          <DecisionButton request={request} decision="accept" onDecided={onAccepted} />
        </ButtonRow>
      ) : (
        <DecisionButton request={request} decision="cancel" variant="tonal" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  party: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  expandButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
  terms: { gap: spacing.sm, marginBottom: spacing.xs },
});
