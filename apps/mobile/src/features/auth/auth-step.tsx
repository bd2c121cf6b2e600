import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Form, Screen, spacing, Text } from '../../ui';

interface AuthStepProps {
  title: string;
  heading: string;
  introduction: string;
  onBack?: () => void;
}

/** One step of sign-up or password reset. */
export function AuthStep({
  title,
  heading,
  introduction,
  onBack,
  children,
}: PropsWithChildren<AuthStepProps>) {
  return (
    <Screen title={title} width="form" parentHref="/sign-in" onBack={onBack}>
      <View style={styles.introduction}>
        <Text headingLevel={2} variant="headlineMedium">
          {heading}
        </Text>
        <Text color="onSurfaceVariant">{introduction}</Text>
      </View>
      <Form>{children}</Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: spacing.md },
});
