import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { IconButton, spacing } from '../../../ui';
import { getNodeHref } from '../../device-links';

/** The info button and any further icon buttons, with the last icon at the content's edge. */
export function DetailActions({ nodeId, children }: PropsWithChildren<{ nodeId: string }>) {
  return (
    <View style={styles.actions}>
      <IconButton
        icon="information-outline"
        label={t('nodes.title')}
        onPress={() => router.navigate(getNodeHref(nodeId))}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -spacing.md } });
