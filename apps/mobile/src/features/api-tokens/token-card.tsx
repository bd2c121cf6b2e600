import type { ApiToken } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { useNodeStore, useServices, type DirectoryEntry } from '../../services';
import {
  Button,
  Card,
  ConfirmationDialog,
  DetailLine,
  formatDateTime,
  IconDisc,
  spacing,
  Tag,
  Text,
  useSnackbar,
  useTimeAgo,
} from '../../ui';
import { formatNameList, listDeviceNames } from '../sharing';
import { useTokenCommand } from './token-queries';

const ICON_BY_SCOPE = {
  read: 'eye-outline',
  control: 'toggle-switch-outline',
  firmware: 'chip',
} as const;

function describeDevices(
  { nodeIds, scopes }: ApiToken,
  directory: readonly DirectoryEntry[],
): string {
  if (scopes.includes('firmware')) return t('apiTokens.allNodes');
  if (nodeIds === undefined) return t('apiTokens.allDevices');
  const listedIds = new Set(nodeIds);
  const nodes = directory.filter(({ id }) => listedIds.has(id));
  const names = listDeviceNames(nodes);
  const count = nodeIds.length - nodes.length;
  if (count > 0) names.push(t('apiTokens.unavailableNodes', { count }));
  return formatNameList(names);
}

function TokenLimits({ token }: { token: ApiToken }) {
  const { scopes, expiresAt } = token;
  const directory = useNodeStore((state) => state.directory);
  return (
    <View style={styles.limits}>
      {scopes
        .filter((scope) => scope !== 'read' || !scopes.includes('control'))
        .map((scope) => (
          <DetailLine
            key={scope}
            icon={ICON_BY_SCOPE[scope]}
            text={t(`apiTokens.scopes.${scope}`)}
          />
        ))}
      <DetailLine icon="view-grid-outline" text={describeDevices(token, directory)} />
      <DetailLine
        icon="calendar-clock-outline"
        text={
          expiresAt === undefined
            ? t('apiTokens.noExpiry')
            : t('apiTokens.expiry', { time: formatDateTime(expiresAt) })
        }
      />
    </View>
  );
}

function RevokeButton({ token: { id, name } }: { token: ApiToken }) {
  const revokeToken = useTokenCommand(useServices().authService.revokeApiToken);
  const showSnackbar = useSnackbar();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        size="small"
        label={t('apiTokens.revocation.action')}
        aria-label={t('apiTokens.revocation.label', { name })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.revokeButton}
      />
      {isDialogOpen && (
        <ConfirmationDialog
          title={t('apiTokens.revocation.title', { name })}
          message={t('apiTokens.revocation.message')}
          confirmLabel={t('apiTokens.revocation.action')}
          isDestructive
          onConfirm={async () => {
            await revokeToken(id);
            showSnackbar(t('apiTokens.revocation.done', { name }));
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface TokenCardProps {
  token: ApiToken;
  currentTimeMs: number;
  /** The part of the catalog that words the last use. */
  catalogKey: 'apiTokens' | 'connector';
}

export function TokenCard({ token, currentTimeMs, catalogKey }: TokenCardProps) {
  const { name, createdAt, lastUsedAt, expiresAt } = token;
  const timeAgo = useTimeAgo(lastUsedAt ?? createdAt);
  const isExpired = expiresAt !== undefined && Date.parse(expiresAt) <= currentTimeMs;
  return (
    <Card role="group" aria-label={name}>
      <View style={styles.header}>
        <IconDisc icon="key-outline" />
        <View accessible style={styles.titles}>
          <Text variant="titleMedium" style={styles.name}>
            {name}
          </Text>
          <Text variant="bodyMedium" color="onSurfaceVariant">
            {lastUsedAt === null
              ? t(`${catalogKey}.unused`)
              : t(`${catalogKey}.lastUse`, { timeAgo })}
          </Text>
          {isExpired && <Tag tone="error" label={t('apiTokens.expired')} />}
        </View>
        <RevokeButton token={token} />
      </View>
      <TokenLimits token={token} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  revokeButton: { marginRight: -spacing.sm },
  limits: { gap: spacing.sm },
});
