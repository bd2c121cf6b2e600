import { Button, sizes, Switch } from '../../ui';
import type { ControlProps } from './control-props';
import { ControlRow, ControlStack } from './control-row';
import { formatControlValue } from './last-known';
import { OnOffButtons } from './on-off-buttons';
import { formatParamValue } from './param-format';
import { PowerButton } from './power-button';

function OnOffControl(props: ControlProps) {
  const { param, isBusy } = props;
  return (
    <ControlStack param={param} isBusy={isBusy} valueText={formatControlValue(props)}>
      <OnOffButtons {...props} label={param.label} />
    </ControlStack>
  );
}

export function ToggleControl(props: ControlProps) {
  const { param, value, onChange, disabled, isBusy, palette } = props;
  if (typeof value !== 'boolean' || props.isUnconfirmed) return <OnOffControl {...props} />;
  return (
    <ControlRow param={param}>
      <Switch
        label={param.label}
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
  if (typeof value !== 'boolean' || props.isUnconfirmed) return <OnOffControl {...props} />;
  return (
    <ControlRow param={param} valueText={formatParamValue(param, value, props)}>
      <PowerButton {...props} size={sizes.field} />
    </ControlRow>
  );
}

export function TriggerControl({ param, onChange, disabled, isBusy }: ControlProps) {
  return (
    <Button
      variant="tonal"
      icon="play"
      label={param.label}
      disabled={disabled}
      isLoading={isBusy}
      onPress={() => onChange(true)}
    />
  );
}
