import { readLevelPercent, type Device, type Param } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { Gauge, spacing, Text, useTheme } from '../../../ui';
import { getValueWording, LastKnownAge, useValueFormat } from '../../controls/eager';
import { canToggleParam, findMainParam } from '../main-param';
import { Reading } from '../reading';
import { Tile, type TileFrame } from '../tiles/tile';
import { LabeledValue, TileState } from '../tiles/tile-texts';
import type { KindTileProps } from './kind-props';
import { SwitchTile } from './switch-tile';
import { useReportedState } from './use-reported-state';

/** The number, followed by a gauge or, if no unit says what it measures, by its label. */
function NumberLine({ device, param, frame, value }: KindTileProps & { value: number }) {
  const { colors } = useTheme();
  const percent = param.name === device.roles.level ? readLevelPercent(param, value) : null;
  const isCurrent = frame.nodeStatus.isOnline && !param.isUnconfirmed;
  return (
    <View style={styles.line}>
      <Reading size="tile" param={param} value={value} />
      {percent !== null && (
        <Gauge
          ratio={percent / 100}
          color={isCurrent ? frame.palette.accentColor : colors.outline}
          style={styles.gauge}
        />
      )}
      {percent === null && (param.unit === null || device.kind === 'other') && (
        <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
          {getDistinctLabel(device, param)}
        </Text>
      )}
    </View>
  );
}

function getDistinctLabel({ displayName }: Device, { label }: Param): string | undefined {
  return label === displayName ? undefined : label;
}

function ValueTile(props: KindTileProps) {
  const { device, param, frame } = props;
  const { formatValue } = useValueFormat();
  const { binding, text } = useReportedState(props);
  const { value, isLastKnown } = binding;
  const wording = getValueWording(device, param, param.value);
  const isAlert = wording?.needsAttention === true;

  function renderValue() {
    // The note already marks an unconfirmed value.
    if (wording) return <TileState text={isLastKnown ? wording.state : text} isAlert={isAlert} />;
    if (typeof value === 'number') return <NumberLine {...props} value={value} />;
    return (
      <LabeledValue label={getDistinctLabel(device, param)} text={formatValue(param, value)} />
    );
  }

  return (
    <Tile
      {...frame}
      tone={isAlert ? 'alert' : 'resting'}
      note={isLastKnown && param.updatedAt !== null && <LastKnownAge updatedAt={param.updatedAt} />}
    >
      {renderValue()}
    </Tile>
  );
}

export function DefaultTile({ device, frame }: { device: Device; frame: TileFrame }) {
  const param = findMainParam(device);
  if (param === undefined) return <Tile {...frame} tone="resting" />;
  const props = { device, param, frame };
  return canToggleParam(device, param) ? <SwitchTile {...props} /> : <ValueTile {...props} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  gauge: { flex: 1, maxWidth: 92, marginLeft: 'auto', marginRight: 2 },
  label: { flex: 1, marginTop: spacing.sm },
});
