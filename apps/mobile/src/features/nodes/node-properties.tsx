import type { Node } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatDate, formatDateTime, ListCard, Section, spacing, Text } from '../../ui';

const NODE_FIELD_NAMES = ['id', 'type', 'model', 'fwVersion', 'configVersion'] as const;
/** The RainMaker library adds this attribute to announce its command-response protocol. */
const PROTOCOL_ATTRIBUTE_NAME = 'cmd-resp';

/** Unlike that of a `ListRow`, the value can be selected and copied. */
function PropertyRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text weight="medium" style={styles.text}>
        {label}
      </Text>
      <Text selectable color="onSurfaceVariant" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

export function NodeProperties({ node }: { node: Node }) {
  const attributes = node.attributes.filter(({ name }) => name !== PROTOCOL_ATTRIBUTE_NAME);
  return (
    <Section title={t('nodes.sections.about')}>
      <ListCard>
        {NODE_FIELD_NAMES.map((fieldName) => (
          <PropertyRow
            key={fieldName}
            label={t(`nodes.fields.${fieldName}`)}
            value={node[fieldName] || t('controls.unknown')}
          />
        ))}
        <PropertyRow label={t('nodes.fields.createdAt')} value={formatDate(node.createdAt)} />
        {attributes.map(({ name, value }, index) => (
          <PropertyRow key={index} label={name} value={value} />
        ))}
      </ListCard>
    </Section>
  );
}

/** The terms under which a secondary user has the node. */
export function AccessTerms({ node: { primaryEmail, access } }: { node: Node }) {
  const { accessLevel, accessExpiresAt } = access;
  return (
    <Section title={t('nodes.sections.access')}>
      <ListCard>
        <PropertyRow label={t('nodes.access.owner')} value={primaryEmail} />
        <PropertyRow
          label={t('nodes.access.level')}
          value={t(`nodes.access.levels.${accessLevel}`)}
        />
        <PropertyRow
          label={t('nodes.access.end')}
          value={
            accessExpiresAt === null ? t('nodes.access.noEnd') : formatDateTime(accessExpiresAt)
          }
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
  },
  text: { maxWidth: '100%' },
});
