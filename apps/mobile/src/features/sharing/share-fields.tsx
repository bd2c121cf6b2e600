import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { Form, FormTextField, Notice, spacing, Text } from '../../ui';
import { NodeDisc } from '../device-links';
import { LinkOffer } from './invitations/link-offer';
import { formatNameList, listDeviceNames, type NamedNode } from './share-format';
import { TermsFields } from './terms-fields';
import type { ShareForm } from './use-share-form';

/** The address is another person's, so the system must not offer the user's own. */
export const RECIPIENT_FIELD_PROPS = {
  type: 'email',
  autoComplete: 'off',
  placeholder: t('sharing.form.emailPlaceholder'),
} as const;

export function ShareFields({ form, nodes }: { form: ShareForm; nodes: readonly NamedNode[] }) {
  const {
    field: { value: terms, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'terms' });
  const { errors } = useFormState({ control: form.control, name: 'toEmail' });
  const names = formatNameList(listDeviceNames(nodes));
  const introduction = t(`sharing.introduction.${terms.accessLevel}`, { names });
  const namesIndex = introduction.lastIndexOf(names);

  return (
    <Form>
      <View style={styles.introduction}>
        <NodeDisc nodeId={nodes[0]?.id} />
        <Text variant="bodyMedium" color="onSurfaceVariant" style={styles.introductionText}>
          {introduction.slice(0, namesIndex)}
          <Text variant="labelLarge">{names}</Text>
          {introduction.slice(namesIndex + names.length)}
        </Text>
      </View>
      <FormTextField
        {...RECIPIENT_FIELD_PROPS}
        control={form.control}
        name="toEmail"
        label={t('sharing.form.email')}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      {errors.toEmail?.type === 'user_not_found' && (
        <LinkOffer
          key={JSON.stringify(terms)}
          email={form.getValues('toEmail')}
          nodeIds={nodes.map(({ id }) => id)}
          terms={terms}
        />
      )}
      <TermsFields terms={terms} error={fieldState.error?.message} onChange={onChange} />
      <Notice tone="error" message={form.submitError} />
    </Form>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
