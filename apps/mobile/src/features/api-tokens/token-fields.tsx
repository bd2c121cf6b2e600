import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useAuthState } from '../../services';
import { FormTextField, ListCard, RadioRow, Section, Select } from '../../ui';
import { NodeScopeField, type NodeScopeFieldProps } from './node-scope-field';
import { ADMIN_SCOPES, DEVICE_SCOPES, UNLIMITED_LIFETIME, type TokenForm } from './use-token-form';

const LIFETIME_OPTIONS = [
  { value: UNLIMITED_LIFETIME, label: t('apiTokens.form.unlimitedLifetime') },
  ...[7, 30, 90, 365].map((dayCount) => ({
    value: dayCount,
    label: t('apiTokens.form.limitedLifetime', { dayCount }),
  })),
];

interface TokenFieldsProps extends NodeScopeFieldProps {
  form: TokenForm;
}

export function TokenFields({ form, ...scopeProps }: TokenFieldsProps) {
  const { control } = form;
  const scopes = useAuthState().user?.isAdmin ? ADMIN_SCOPES : DEVICE_SCOPES;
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
            {scopes.map((scope) => (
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
      {selectedScope !== 'firmware' && <NodeScopeField {...scopeProps} />}
      <Select
        label={t('apiTokens.form.lifetime')}
        options={LIFETIME_OPTIONS}
        value={lifetimeDays}
        onValueChange={selectLifetime}
      />
    </>
  );
}
