import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { DirectoryEntry } from '../../services';
import { FormTextField, ListCard, RadioRow, Section, Select } from '../../ui';
import { formatNameList, listDeviceNames } from '../sharing';
import { DEVICE_SCOPES, UNLIMITED_LIFETIME, type TokenForm } from './use-token-form';

const LIFETIME_OPTIONS = [
  { value: UNLIMITED_LIFETIME, label: t('apiTokens.form.unlimitedLifetime') },
  ...[7, 30, 90, 365].map((dayCount) => ({
    value: dayCount,
    label: t('apiTokens.form.limitedLifetime', { dayCount }),
  })),
];

interface TokenFieldsProps {
  form: TokenForm;
  /** Null for all nodes. */
  nodes: DirectoryEntry[] | null;
  canPickNodes: boolean;
  onSelectAllNodes: () => void;
  onPickNodes: () => void;
}

export function TokenFields(props: TokenFieldsProps) {
  const { form, nodes, canPickNodes, onSelectAllNodes, onPickNodes } = props;
  const { control } = form;
  const { value: selectedScope, onChange: selectScope } = useController({
    control,
    name: 'scope',
  }).field;
  const { value: lifetimeDays, onChange: selectLifetime } = useController({
    control,
    name: 'lifetimeDays',
  }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('apiTokens.form.name')}
        hint={t('apiTokens.form.nameHint')}
      />
      <Section title={t('apiTokens.form.access')}>
        <View role="radiogroup" aria-label={t('apiTokens.form.access')}>
          <ListCard>
            {DEVICE_SCOPES.map((scope) => (
              <RadioRow
                key={scope}
                title={t(`apiTokens.scopes.${scope}`)}
                subtitle={t(`apiTokens.form.scopeHints.${scope}`)}
                isSelected={scope === selectedScope}
                onPress={() => selectScope(scope)}
              />
            ))}
          </ListCard>
        </View>
      </Section>
      <Section title={t('apiTokens.form.devices')}>
        <View role="radiogroup" aria-label={t('apiTokens.form.devices')}>
          <ListCard>
            <RadioRow
              title={t('apiTokens.allDevices')}
              isSelected={nodes === null}
              onPress={onSelectAllNodes}
            />
            <RadioRow
              title={t('apiTokens.form.someDevices')}
              subtitle={nodes === null ? undefined : formatNameList(listDeviceNames(nodes))}
              isSelected={nodes !== null}
              disabled={!canPickNodes}
              onPress={onPickNodes}
            />
          </ListCard>
        </View>
      </Section>
      <Select
        label={t('apiTokens.form.lifetime')}
        options={LIFETIME_OPTIONS}
        value={lifetimeDays}
        onValueChange={selectLifetime}
      />
    </>
  );
}
