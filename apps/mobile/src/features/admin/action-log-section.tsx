import { signupPolicySchema, type AdminAction } from '@sdc/contracts';
import { t } from '../../i18n';
import { EmptyState, formatDateTime, ListCard, ListRow } from '../../ui';
import { usePagedAdminQuery } from './admin-queries';
import { QueryContent } from './query-content';

function describeAction({ type, target }: AdminAction): string {
  const policy = type === 'signupPolicy.changed' && signupPolicySchema.safeParse(target).data;
  return t(`admin.log.actions.${type}`, {
    target: policy ? t(`admin.signupPolicy.${policy}.title`) : target,
  });
}

export function ActionLogSection() {
  const pagedQuery = usePagedAdminQuery('actions', {}, (api, query) =>
    api.listAdminActions({ query }),
  );
  return (
    <QueryContent {...pagedQuery}>
      {({ actions }) =>
        actions.length === 0 ? (
          <EmptyState
            illustration="icon"
            icon="history"
            title={t('admin.log.emptyTitle')}
            message={t('admin.log.emptyMessage')}
          />
        ) : (
          <ListCard>
            {actions.map((action) => (
              <ListRow
                key={action.id}
                title={describeAction(action)}
                subtitle={t('admin.log.author', {
                  name: action.adminEmail ?? t('admin.log.commandLine'),
                  time: formatDateTime(action.createdAt),
                })}
              />
            ))}
          </ListCard>
        )
      }
    </QueryContent>
  );
}
