import type { NodeAction, Param } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  findByName,
  isNodeActionAllowed,
  useDevice,
  useIsNodeOnline,
  useNodeStore,
} from '../../services';
import {
  Card,
  Chip,
  DeviceDisc,
  IconButton,
  spacing,
  StatusBadge,
  Text,
  useDeviceAppearance,
} from '../../ui';
import { listWritableParams, ParamControl } from '../controls';
import {
  captureSetting,
  findPowerOffSetting,
  replaceSettings,
  upsertSetting,
  type DeviceAction,
  type Setting,
} from './device-actions';

interface DeviceActionCardProps {
  nodeAction: NodeAction;
  action: DeviceAction;
  onChange: (action: DeviceAction) => void;
  onRemove: () => void;
}

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  const label = t('automations.actions.remove', { name });
  return <IconButton icon="close" color="onSurfaceVariant" label={label} onPress={onPress} />;
}

/** A setting that another app made for a hidden param or a service, or that new firmware lacks. */
function ForeignSettingRow({ setting, onRemove }: { setting: Setting; onRemove?: () => void }) {
  const { name, value } = setting;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {t('automations.actions.summary', { name, settings: JSON.stringify(value) })}
        </Text>
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('automations.actions.notEditable')}
        </Text>
      </View>
      {onRemove && <RemoveButton name={name} onPress={onRemove} />}
    </View>
  );
}

export function DeviceActionCard({
  nodeAction,
  action,
  onChange,
  onRemove,
}: DeviceActionCardProps) {
  const { nodeId, deviceName, settings } = action;
  const device = useDevice(action);
  const isOnline = useIsNodeOnline(nodeId);
  const canEdit = useNodeStore(({ nodesById }) =>
    isNodeActionAllowed(nodesById.get(nodeId), nodeAction),
  );
  const palette = useDeviceAppearance(device);
  const params = device ? listWritableParams(device) : [];
  const name = device?.displayName ?? deviceName;
  const subtitle = canEdit ? device?.room : t('automations.failures.forbidden');
  const isPowerOff = findPowerOffSetting(settings, params) !== undefined;

  function changeSettings(newSettings: Setting[]) {
    onChange(replaceSettings(action, newSettings, params));
  }

  function removeSetting(paramName: string) {
    changeSettings(settings.filter((setting) => setting.name !== paramName));
  }

  function toggleSetting(param: Param) {
    if (findByName(settings, param.name)) removeSetting(param.name);
    else if (device) changeSettings([...settings, captureSetting(device, param)]);
  }

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.row}>
        <DeviceDisc device={device} />
        <View style={styles.texts}>
          <Text variant="titleMedium">{name}</Text>
          {Boolean(subtitle) && (
            <Text variant="bodyMedium" color="onSurfaceVariant">
              {subtitle}
            </Text>
          )}
          {!isOnline && <StatusBadge isOnline={false} />}
        </View>
        <RemoveButton name={name} onPress={onRemove} />
      </View>
      {params.length > 0 && (
        <View role="group" aria-label={t('automations.actions.settings')} style={styles.chips}>
          {params.map((param) => {
            const isSelected = findByName(settings, param.name) !== undefined;
            return (
              <Chip
                key={param.name}
                role="checkbox"
                icon={isSelected ? 'check' : 'plus'}
                label={param.label}
                aria-label={t('automations.actions.set', { name: param.label })}
                isSelected={isSelected}
                disabled={!canEdit || (isPowerOff && !isSelected)}
                onPress={() => toggleSetting(param)}
              />
            );
          })}
        </View>
      )}
      {settings.map((setting) => {
        const param = findByName(params, setting.name);
        if (param === undefined) {
          const onRemove = canEdit ? () => removeSetting(setting.name) : undefined;
          return <ForeignSettingRow key={setting.name} setting={setting} onRemove={onRemove} />;
        }
        // A trigger has no value to choose, so its chip is its whole control.
        return (
          param.uiType !== 'trigger' && (
            <ParamControl
              key={setting.name}
              isFormField
              device={device}
              param={param}
              palette={palette}
              value={setting.value}
              disabled={!canEdit}
              onChange={(value) => changeSettings(upsertSetting(settings, { ...setting, value }))}
            />
          )
        );
      })}
      {isPowerOff && params.length > 1 && (
        <Text variant="bodyMedium" color={settings.length > 1 ? 'error' : 'onSurfaceVariant'}>
          {t(`automations.actions.${settings.length > 1 ? 'offConflict' : 'offOnly'}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
