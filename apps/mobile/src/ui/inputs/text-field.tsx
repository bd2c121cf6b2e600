import { useId, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { t } from '../../i18n';
import { Icon } from '../primitives/icon';
import { IconButton } from '../primitives/icon-button';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/text';
import { useTheme } from '../theme';
import { Field, FieldBox, useFieldStyles, type FieldProps } from './field';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const INPUT_PROPS_BY_TYPE = {
  text: {},
  /** Text that the keyboard must not capitalize or correct, such as an SSID. */
  verbatim: VERBATIM_INPUT,
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
  password: VERBATIM_INPUT,
} satisfies Record<string, TextInputProps>;

type TextFieldType = keyof typeof INPUT_PROPS_BY_TYPE;

const ICON_BY_TYPE: Partial<Record<TextFieldType, IconName>> = {
  email: 'email-outline',
  password: 'lock-outline',
};

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  type?: TextFieldType;
  /** Null removes the default icon of `type`. */
  icon?: IconName | null;
  /** A unit shown after the text. */
  suffix?: string;
  /** Makes the return key a Next key that keeps the keyboard open. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  disabled,
  style,
  type = 'text',
  icon = ICON_BY_TYPE[type],
  suffix,
  onNext,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field {...{ label, isLabelHidden, hint, error, messageId, style }}>
      <FieldBox isFocused={isFocused} error={error} disabled={disabled}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) === undefined ? undefined : messageId}
          aria-disabled={disabled}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          secureTextEntry={type === 'password' && !isRevealed}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...INPUT_PROPS_BY_TYPE[type]}
          {...(onNext && {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: onNext,
          })}
          {...inputProps}
        />
        {suffix !== undefined && <Text color="onSurfaceVariant">{suffix}</Text>}
        {type === 'password' && (
          <View style={styles.trailingButton}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
              color="onSurfaceVariant"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </FieldBox>
    </Field>
  );
}
