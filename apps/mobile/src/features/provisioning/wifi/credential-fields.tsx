import { hasOuterWhitespace } from '@sdc/provisioning';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { CheckboxRow, Form, FormTextField, Notice, spacing } from '../../../ui';
import { describeErrorCode } from '../error-description';
import type { NetworkForm } from './use-network-form';

/** Browsers ignore `off` on a password field and would fill in the account's password. */
const PASSWORD_AUTOCOMPLETE = Platform.OS === 'web' ? 'one-time-code' : 'off';

function getWhitespaceHint(text: string): string | undefined {
  return hasOuterWhitespace(text) ? t('provisioning.wifi.outerSpace') : undefined;
}

/** The inputs under the selected network. */
export function CredentialFields({ form }: { form: NetworkForm }) {
  const { fields, selection, errorCode, shouldFocus } = form;
  const [ssid, password] = useWatch({ control: fields.control, name: ['ssid', 'password'] });
  const isTyped = selection === 'other';
  const hasPassword = isTyped || selection?.security !== 'open';
  if (!hasPassword && errorCode === null) return null;

  return (
    <>
      <View style={styles.fields}>
        <Form>
          {errorCode && <Notice tone="error" {...describeErrorCode(errorCode)} />}
          {isTyped && (
            <FormTextField
              control={fields.control}
              name="ssid"
              type="verbatim"
              autoComplete="off"
              autoFocus={shouldFocus}
              label={t('provisioning.wifi.ssid')}
              hint={getWhitespaceHint(ssid)}
              onNext={() => fields.setFocus('password')}
            />
          )}
          {hasPassword && (
            <FormTextField
              control={fields.control}
              name="password"
              type="password"
              icon={null}
              autoComplete={PASSWORD_AUTOCOMPLETE}
              autoFocus={shouldFocus && !isTyped}
              label={t('provisioning.wifi.password')}
              hint={
                isTyped && password === ''
                  ? t('provisioning.wifi.openHint')
                  : getWhitespaceHint(password)
              }
              enterKeyHint="go"
              onSubmitEditing={form.canSubmit ? fields.submitForm : undefined}
            />
          )}
        </Form>
      </View>
      {hasPassword && form.canRemember && (
        <View style={styles.remember}>
          <CheckboxRow
            title={t('provisioning.wifi.remember')}
            subtitle={t('provisioning.wifi.rememberHint')}
            value={form.isRemembered}
            onValueChange={form.setIsRemembered}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  remember: { marginTop: -spacing.md },
});
