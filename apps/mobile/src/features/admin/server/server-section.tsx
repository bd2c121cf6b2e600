import type { ServerStatus, SignupPolicy } from '@sdc/contracts';
import { t } from '../../../i18n';
import {
  formatDateTime,
  getErrorMessage,
  ListCard,
  ListRow,
  Notice,
  Section,
  useSnackbar,
} from '../../../ui';
import { useAdminCommand, useAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { SignupPolicyField } from '../signup-policy-field';
import { Readiness } from './readiness';

const LOW_DISK_BYTE_COUNT = 1e9;

function formatByteCount(byteCount: number): string {
  const isLarge = byteCount >= 1e9;
  const size = (byteCount / (isLarge ? 1e9 : 1e6)).toLocaleString(undefined, {
    maximumFractionDigits: 1,
  });
  return t(isLarge ? 'admin.server.gigabytes' : 'admin.server.megabytes', { size });
}

function ServerDetails({ status }: { status: ServerStatus }) {
  const { backups, databaseByteCount, disk, signupAllowlist, version } = status;
  const runCommand = useAdminCommand();
  const showSnackbar = useSnackbar();

  function savePolicy(signupPolicy: SignupPolicy) {
    runCommand((api) => api.setSignupPolicy({ body: { signupPolicy } })).then(
      () => showSnackbar(t('admin.signupPolicy.saved')),
      (error: unknown) => showSnackbar(getErrorMessage(error)),
    );
  }

  return (
    <>
      <SignupPolicyField value={status.signupPolicy} onValueChange={savePolicy} />
      {signupAllowlist && status.signupPolicy === 'open' && (
        <Notice
          message={t('admin.signupPolicy.allowlist', { entries: signupAllowlist.join(', ') })}
        />
      )}
      <Section title={t('admin.server.details')}>
        {disk.freeByteCount < LOW_DISK_BYTE_COUNT && (
          <Notice tone="error" message={t('admin.server.lowDisk')} />
        )}
        <ListCard>
          <ListRow title={t('admin.server.database')} value={formatByteCount(databaseByteCount)} />
          <ListRow
            title={t('admin.server.disk')}
            value={t('admin.server.diskUse', {
              free: formatByteCount(disk.freeByteCount),
              total: formatByteCount(disk.totalByteCount),
            })}
          />
          <ListRow title={t('admin.server.version')} value={version} />
        </ListCard>
      </Section>
      {backups.length > 0 && (
        <Section title={t('admin.server.backups')}>
          <ListCard>
            {backups.map(({ fileName, size, createdAt }) => (
              <ListRow
                key={fileName}
                title={formatDateTime(createdAt)}
                subtitle={fileName}
                value={formatByteCount(size)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function ServerSection() {
  const query = useAdminQuery(['server'], (api) => api.getServerStatus());
  return (
    <>
      <Readiness />
      <QueryContent query={query}>{(status) => <ServerDetails status={status} />}</QueryContent>
    </>
  );
}
