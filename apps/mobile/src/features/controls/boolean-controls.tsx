import { t } from '../../i18n';
import { Button, ButtonRow, sizes, Switch } from '../../ui';
import type { ControlProps } from './control-props';
import { ControlRow, ControlStack } from './control-row';
import { formatParamValue } from './param-format';
import { PowerButton } from './power-button';

/** A switch would show a missing value as off, and could then only write true. */
function OnOffButtons({ param, onChange, disabled }: ControlProps) {
  return (
    <ControlStack param={param} valueText={formatParamValue(param, null)}>
      <ButtonRow>
        {[false, true].map((value) => (
          <Button
            key={String(value)}
            variant="tonal"
            size="small"
            label={formatParamValue(param, value)}
            aria-label={t(value ? 'controls.turnOn' : 'controls.turnOff', { label: param.name })}
            disabled={disabled}
            onPress={() => onChange(value)}
          />
        ))}
      </ButtonRow>
    </ControlStack>
  );
}

export function ToggleControl(props: ControlProps) {
  const { param, value, onChange, disabled, isBusy, palette } = props;
  if (typeof value !== 'boolean') return <OnOffButtons {...props} />;
  return (
    <ControlRow param={param}>
      <Switch
        label={param.name}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        isBusy={isBusy}
        accentColor={palette?.accentColor}
      />
    </ControlRow>
  );
}

export function PushButtonControl(props: ControlProps) {
  const { param, value } = props;
  if (typeof value !== 'boolean') return <OnOffButtons {...props} />;
  return (
    <ControlRow param={param} valueText={formatParamValue(param, value)}>
      <PowerButton {...props} size={sizes.field} />
    </ControlRow>
  );
}

export function TriggerControl({ param, onChange, disabled, isBusy }: ControlProps) {
  return (
    <Button
      variant="tonal"
      icon="play"
      label={param.name}
      disabled={disabled}
      isLoading={isBusy}
      onPress={() => onChange(true)}
    />
  );
}
