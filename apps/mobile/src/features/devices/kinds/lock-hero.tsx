import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '../../../i18n';
import { isNodeActionAllowed, useNode } from '../../../services';
import { Button, HoldButton, ListCard, ListRow, useDeviceAppearance } from '../../../ui';
import { UnlockDialog } from '../../controls';
import { getNodeHref } from '../../device-links';
import { UnlockedAlertRow } from '../../rules';
import { HeroCard, HeroState } from '../detail/hero-card';
import { LastUpdate } from '../detail/last-update';
import type { KindProps } from './kind-props';
import { useLock } from './use-lock';

export function LockHero(props: KindProps) {
  const { device, param } = props;
  const palette = useDeviceAppearance(device);
  const { confirmedState, isPending, text, icon, tone, disabled, writeState } = useLock(props);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const actions = (
    <>
      {confirmedState !== 'locked' && (
        <Button
          variant={tone === 'alert' ? 'destructive' : 'filled'}
          icon="lock"
          label={t('controls.states.locked.action')}
          disabled={disabled}
          onPress={() => writeState('locked')}
        />
      )}
      {confirmedState !== 'unlocked' && (
        <HoldButton
          icon="lock-open-variant"
          label={t('devices.kinds.lock.hold')}
          hint={t('devices.kinds.lock.holdHint')}
          holdingHint={t('devices.kinds.lock.holdingHint')}
          palette={palette}
          disabled={disabled || isPending}
          onHold={() => writeState('unlocked')}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
    </>
  );

  return (
    <>
      <HeroCard device={device} icon={icon} tone={tone} actions={actions}>
        <HeroState text={text} isAlert={tone === 'alert'} />
        <LastUpdate params={[param]} />
      </HeroCard>
      {isDialogOpen && (
        <UnlockDialog
          {...props}
          onConfirm={() => writeState('unlocked')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function LockRows({ device, param }: KindProps) {
  const node = useNode(device.nodeId);
  if (!node) return null;
  const count = 1 + node.shares.filter(({ accessLevel }) => accessLevel !== 'view').length;
  return (
    <ListCard dividerInset="icon">
      <UnlockedAlertRow device={device} param={param} />
      {isNodeActionAllowed(node, 'manage') && (
        <ListRow
          icon="account-multiple-outline"
          title={t('devices.kinds.lock.access')}
          value={t('devices.kinds.lock.personCount', { count })}
          onPress={() => router.navigate(getNodeHref(node.id, 'sharing'))}
        />
      )}
    </ListCard>
  );
}
