import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Notice, spacing, Spinner, type IconName } from '../../../ui';
import type { Capability } from './permission-description';
import { usePermission } from './use-permission';

const ICON_BY_CAPABILITY: Record<Capability, IconName> = {
  camera: 'camera-off-outline',
  ble: 'bluetooth-off',
  softap: 'access-point-off',
};

interface PermissionGateProps {
  capability: Capability;
  /** `notice` is for a screen that stays usable without the capability. */
  variant?: 'page' | 'notice';
}

/** Asks for `capability`, then shows `children` or explains why the capability is unavailable. */
export function PermissionGate({
  capability,
  variant = 'page',
  children,
}: PropsWithChildren<PermissionGateProps>) {
  const { status, problem } = usePermission(capability, { shouldRequest: true });
  if (status === 'available') return children;

  if (variant === 'notice') {
    return (
      problem && (
        <Notice
          icon={ICON_BY_CAPABILITY[capability]}
          title={problem.title}
          message={problem.message}
          action={problem.button && <Button variant="text" size="small" {...problem.button} />}
        />
      )
    );
  }
  return problem ? (
    <EmptyState
      illustration="icon"
      icon={ICON_BY_CAPABILITY[capability]}
      title={problem.title}
      message={problem.message}
      action={problem.button && <Button {...problem.button} />}
    />
  ) : (
    <View style={styles.loading}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
