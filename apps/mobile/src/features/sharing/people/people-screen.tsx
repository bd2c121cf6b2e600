import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useAuthState } from '../../../services';
import { Button, ListCard, ListRow, Screen, Section, Text } from '../../../ui';
import { PendingInvitationCard } from '../invitations/pending-invitation-card';
import { useOwnedNodes } from '../picker/use-node-selection';
import { describeMemberNodes } from './access-text';
import { DisplayNameDialog } from './display-name';
import { OwnerCard } from './owner-card';
import { PeoplePlaceholder } from './people-placeholder';
import { useDisplayNameQuery, usePeopleQuery } from './people-queries';
import { PersonRow } from './person-row';

/** More members would push a link that has just been created off a phone's screen. */
const MAX_MEMBER_COUNT_ABOVE_INVITATIONS = 3;

type People = NonNullable<ReturnType<typeof usePeopleQuery>['data']>;

export function PeopleRow() {
  return (
    <ListRow
      icon="account-multiple-outline"
      title={t('people.title')}
      subtitle={t('people.description')}
      onPress={() => router.navigate('/people')}
    />
  );
}

function SelfRow() {
  const email = useAuthState().user?.email ?? '';
  const { data: displayName } = useDisplayNameQuery();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PersonRow
        person={{ email, displayName }}
        title={t('people.self')}
        description={t('people.owner')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}

function PeopleList({ members, owners, invitations }: People) {
  const ownedNodes = useOwnedNodes();
  const isListLong = members.length > MAX_MEMBER_COUNT_ABOVE_INVITATIONS;
  const pendingSection = invitations.length > 0 && (
    <Section title={t('invitations.pending.title', { count: invitations.length })}>
      {invitations.map((invitation) => (
        <PendingInvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );

  return (
    <>
      {isListLong && pendingSection}
      <ListCard dividerInset="disc">
        <SelfRow />
        {members.map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            description={describeMemberNodes(ownedNodes, member)}
            access={member}
            onPress={() => router.navigate({ pathname: '/people/[id]', params: { id: member.id } })}
          />
        ))}
      </ListCard>
      {members.length + invitations.length + owners.length === 0 && (
        <Text color="onSurfaceVariant">{t('people.introduction')}</Text>
      )}
      {!isListLong && pendingSection}
      {owners.length > 0 && (
        <Section title={t('people.owners.title')}>
          {owners.map((owner) => (
            <OwnerCard key={owner.id} owner={owner} />
          ))}
        </Section>
      )}
    </>
  );
}

function formatCounts({ members, invitations }: People): string {
  const memberCount = t('people.memberCount', { count: members.length });
  if (invitations.length === 0) return memberCount;
  return `${memberCount} · ${t('people.pendingCount', { count: invitations.length })}`;
}

export function PeopleScreen() {
  const query = usePeopleQuery();
  return (
    <Screen
      title={t('people.title')}
      subtitle={query.data && formatCounts(query.data)}
      width="form"
      parentHref="/settings"
      actions={
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('invitations.invite')}
          onPress={() => router.navigate('/people/new')}
        />
      }
    >
      {query.data ? <PeopleList {...query.data} /> : <PeoplePlaceholder query={query} />}
    </Screen>
  );
}
