import { getPositionValue, readOpenPercent } from '@sdc/contracts';
import { t } from '../../../i18n';
import { Button, ButtonRow, Card, Spinner } from '../../../ui';
import { ConnectedParamControl, getStateIcon } from '../../controls';
import { HeroCard, HeroState } from '../detail/hero-card';
import { LastUpdate } from '../detail/last-update';
import { Tile } from '../tiles/tile';
import { TileButton } from '../tiles/tile-button';
import { LabeledValue } from '../tiles/tile-texts';
import type { KindProps, KindTileProps } from './kind-props';
import { useReportedState } from './use-reported-state';

/** Less than their width, so that "Closed" stays on one line in the narrowest tile. */
const TILE_BUTTONS_WIDTH = 88;

const MOVEMENTS = [
  { state: 'open', openPercent: 100, icon: 'arrow-up' },
  { state: 'closed', openPercent: 0, icon: 'arrow-down' },
] as const;

function useCover({ device, param }: KindProps) {
  const { binding, isLastKnown, text } = useReportedState({ device, param });
  const percent = readOpenPercent(device, param, param.value) ?? 0;
  const icon = getStateIcon(device, param, param.value);
  return {
    text,
    percent,
    isLastKnown,
    isPending: binding.isPending,
    appearance: { icon, tone: isLastKnown ? 'neutral' : 'resting' } as const,
    buttons: MOVEMENTS.map((movement) => ({
      icon: movement.icon,
      label: t(`controls.states.${movement.state}.action`),
      disabled: binding.disabled,
      onPress: () => binding.onChange(getPositionValue(device, param, movement.openPercent)),
    })),
  };
}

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

export function CoverHero(props: KindProps) {
  const { device, param } = props;
  const { text, appearance, buttons } = useCover(props);
  const actions = (
    <ButtonRow>
      {buttons.map((button) => (
        <Button {...button} key={button.label} variant="tonal" />
      ))}
    </ButtonRow>
  );
  return (
    <>
      <HeroCard {...appearance} device={device} actions={actions}>
        <HeroState text={text} />
        <LastUpdate params={[param]} />
      </HeroCard>
      {param.dataType !== 'bool' && (
        <Card>
          <ConnectedParamControl {...props} />
        </Card>
      )}
    </>
  );
}
