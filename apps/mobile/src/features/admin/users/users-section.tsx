import type { ManagedUser } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Avatar,
  Button,
  EmptyState,
  formatDate,
  ListCard,
  ListRow,
  SearchField,
  spacing,
  Tag,
} from '../../../ui';
import { usePagedAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { UserDialog } from './user-dialog';
import { NewUserDialog } from './user-forms';

function UserRow({ user, onPress }: { user: ManagedUser; onPress: () => void }) {
  const { email, isAdmin, isDisabled, nodeCount, createdAt } = user;
  return (
    <ListRow
      leading={<Avatar email={email} />}
      title={email}
      subtitle={t('admin.users.details', { count: nodeCount, date: formatDate(createdAt) })}
      tag={
        <>
          {isAdmin && <Tag label={t('admin.users.administrator')} />}
          {isDisabled && <Tag tone="error" label={t('admin.users.disabled')} />}
        </>
      }
      onPress={onPress}
    />
  );
}

export function UsersSection() {
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [selectedUser, setSelectedUser] = useState<ManagedUser | null>(null);
  const pagedQuery = usePagedAdminQuery('users', { search }, (api, query) =>
    api.listUsers({ query }),
  );
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('admin.users.search')}
          value={search}
          onChangeText={setSearch}
          style={styles.search}
        />
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('admin.users.creation.title')}
          onPress={() => setIsCreating(true)}
        />
      </View>
      <QueryContent {...pagedQuery}>
        {({ users }) =>
          users.length === 0 ? (
            <EmptyState
              illustration="icon"
              icon="magnify"
              title={t('common.noMatches')}
              message={t('admin.users.noMatches')}
            />
          ) : (
            <ListCard dividerInset="disc">
              {users.map((user) => (
                <UserRow key={user.id} user={user} onPress={() => setSelectedUser(user)} />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
      {isCreating && <NewUserDialog onClose={() => setIsCreating(false)} />}
      {selectedUser && <UserDialog user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
