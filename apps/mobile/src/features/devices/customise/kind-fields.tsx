import {
  DEVICE_KINDS,
  deviceKindSchema,
  listKindRoles,
  listRoleCandidates,
  presentDevice,
  type ParamRole,
} from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Select, spacing, SwitchRow } from '../../../ui';
import type { CustomisationProps } from './use-customisation';

const NO_PARAM_INDEX = -1;

function RoleSelect({ preview, paramRole, onEdit }: CustomisationProps & { paramRole: ParamRole }) {
  const { kind, params, roles } = preview;
  const candidates = listRoleCandidates({ kind, params, roles }, paramRole);
  const options = candidates.map(({ label }, index) => ({ value: index, label }));
  if (paramRole !== DEVICE_KINDS[kind].mainRole)
    options.push({ value: NO_PARAM_INDEX, label: t('customise.none') });
  if (options.length < 2) return null;
  return (
    <Select
      label={t(`customise.roles.${paramRole}`)}
      options={options}
      value={candidates.findIndex(({ name }) => name === roles[paramRole])}
      onValueChange={(index) => onEdit({ roles: { [paramRole]: candidates[index]?.name ?? null } })}
    />
  );
}

/** Offers the kinds that the device fits, and the roles for which there is a choice. */
export function KindFields({ preview, onEdit }: CustomisationProps) {
  const { params } = preview.overrides;
  const kinds = deviceKindSchema.options.filter(
    (kind) => presentDevice(preview, { kind, params }).kind === kind,
  );
  return (
    <>
      <Select
        label={t('customise.kind')}
        options={kinds.map((kind) => ({ value: kind, label: t(`customise.kinds.${kind}`) }))}
        value={preview.kind}
        onValueChange={(kind) => {
          if (kind === preview.kind) return;
          const { roles } = presentDevice(preview, { kind, params });
          onEdit({ kind, roles, icon: null, isInverted: null });
        }}
      />
      {listKindRoles(preview.kind).map((role) => (
        <RoleSelect key={role} preview={preview} paramRole={role} onEdit={onEdit} />
      ))}
      {DEVICE_KINDS[preview.kind].invertedParamPattern && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('customise.invert')}
            subtitle={t('customise.invertHint')}
            value={preview.isInverted}
            onValueChange={(isInverted) => onEdit({ isInverted })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ switchRow: { marginHorizontal: -spacing.lg } });
