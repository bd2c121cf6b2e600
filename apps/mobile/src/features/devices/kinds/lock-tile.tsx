import { t } from '../../../i18n';
import { Tile } from '../tiles/tile';
import { TileButton } from '../tiles/tile-button';
import { TileState } from '../tiles/tile-texts';
import type { KindTileProps } from './kind-props';
import { useLock } from './use-lock';

const LOCK_BUTTON_WIDTH = 62;
const UNLOCK_BUTTON_WIDTH = 86;

/** Locks with one tap. Unlock only opens Device detail. */
export function LockTile({ frame, ...props }: KindTileProps) {
  const { confirmedState, isLastKnown, isPending, text, icon, tone, disabled, writeState } =
    useLock(props);
  const { name, nodeStatus, onPress } = frame;
  const isLocked = confirmedState === 'locked' && !isPending;
  const button =
    isLocked && onPress ? (
      <TileButton
        label={t('controls.states.unlocked.action')}
        aria-label={t('devices.kinds.lock.unlockDevice', { name })}
        icon="chevron-right"
        disabled={disabled}
        onPress={onPress}
      />
    ) : (
      <TileButton
        label={t('controls.states.locked.action')}
        aria-label={t('devices.kinds.lock.lockDevice', { name })}
        isAlert={tone === 'alert'}
        disabled={disabled}
        onPress={() => writeState('locked')}
      />
    );

  return (
    <Tile
      {...frame}
      icon={icon}
      tone={tone}
      note={isLastKnown && text}
      control={nodeStatus.isOnline && button}
      controlWidth={isLocked ? UNLOCK_BUTTON_WIDTH : LOCK_BUTTON_WIDTH}
    >
      {nodeStatus.isOnline && !isLastKnown && <TileState text={text} isAlert={tone === 'alert'} />}
    </Tile>
  );
}
