import { getPersonName, type Member, type Person } from '@sdc/contracts';
import { StyleSheet, View } from 'react-native';
import { Avatar, DetailLine, Icon, rowStyles, spacing, Text, Touchable } from '../../../ui';
import { describeMemberTerms, getTermsIcon } from './access-text';

interface PersonRowProps {
  person: Person;
  /** Default: the person's name. */
  title?: string;
  description: string;
  access?: Member;
  onPress?: () => void;
}

/** A display name is not verified, so the address stands beside it. */
export function PersonRow({
  person,
  title = getPersonName(person),
  description,
  access,
  onPress,
}: PersonRowProps) {
  const content = (
    <>
      <Avatar email={person.email} displayName={person.displayName} />
      <View style={[rowStyles.texts, styles.texts]}>
        <View style={styles.names}>
          <Text weight="semibold" style={rowStyles.text}>
            {title}
          </Text>
          {title !== person.email && (
            <Text variant="bodyMedium" color="onSurfaceVariant" style={rowStyles.text}>
              {person.email}
            </Text>
          )}
        </View>
        <Text variant="bodyMedium">{description}</Text>
        {access && <DetailLine icon={getTermsIcon(access)} text={describeMemberTerms(access)} />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyles.row}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View accessible style={rowStyles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
