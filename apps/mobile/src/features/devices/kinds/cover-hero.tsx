import { Button, ButtonRow, Card } from '../../../ui';
import { ConnectedParamControl } from '../../controls';
import { HeroCard, HeroState } from '../detail/hero-card';
import { LastUpdate } from '../detail/last-update';
import type { KindProps } from './kind-props';
import { useCover } from './use-cover';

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
