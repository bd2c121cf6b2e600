import { signupPolicySchema, type SignupPolicy } from '@sdc/contracts';
import { t } from '../../i18n';
import { ListCard, RadioRow, Section } from '../../ui';

interface SignupPolicyFieldProps {
  value: SignupPolicy;
  onValueChange: (value: SignupPolicy) => void;
}

export function SignupPolicyField({ value, onValueChange }: SignupPolicyFieldProps) {
  return (
    <Section title={t('admin.signupPolicy.title')}>
      <ListCard role="radiogroup" aria-label={t('admin.signupPolicy.title')}>
        {signupPolicySchema.options.map((policy) => (
          <RadioRow
            key={policy}
            title={t(`admin.signupPolicy.${policy}.title`)}
            subtitle={t(`admin.signupPolicy.${policy}.description`)}
            isSelected={policy === value}
            onPress={() => onValueChange(policy)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
