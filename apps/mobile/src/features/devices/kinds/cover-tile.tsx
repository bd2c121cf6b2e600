import { t } from '../../../i18n';
import { Spinner } from '../../../ui';
import { Tile } from '../tiles/tile';
import { TileButton } from '../tiles/tile-button';
import { LabeledValue } from '../tiles/tile-texts';
import type { KindTileProps } from './kind-props';
import { useCover } from './use-cover';

/** Less than their width, so that "Closed" stays on one line in the narrowest tile. */
const TILE_BUTTONS_WIDTH = 88;

export function CoverTile({ frame, ...props }: KindTileProps) {
  const { text, percent, isLastKnown, isPending, appearance, buttons } = useCover(props);
  const { name, nodeStatus } = frame;
  const isUncertain = isLastKnown || props.param.value === null;

  function renderState() {
    if (isPending) return <Spinner />;
    if (percent === 0 || percent === 100) return <LabeledValue text={text} />;
    return <LabeledValue label={t('controls.states.open.state')} text={`${percent}%`} />;
  }

  return (
    <Tile
      {...frame}
      {...appearance}
      note={isUncertain && text}
      isStacked={isUncertain}
      controlWidth={TILE_BUTTONS_WIDTH}
      control={
        nodeStatus.isOnline &&
        buttons.map(({ label, ...button }) => (
          <TileButton
            {...button}
            key={label}
            aria-label={t('devices.kinds.cover.moveDevice', { action: label, name })}
          />
        ))
      }
    >
      {!isUncertain && renderState()}
    </Tile>
  );
}
