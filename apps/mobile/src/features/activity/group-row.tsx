import { useAuthState, useNodeStore } from '../../services';
import { formatTime, Icon } from '../../ui';
import { formatShareTerms } from '../sharing';
import { EntryRowLayout } from './activity-row';
import type { EntryGroup } from './entry-groups';
import { describeGroup } from './group-sentence';

interface GroupRowProps {
  group: EntryGroup;
  isPartial: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function GroupRow({ group, isPartial, isExpanded, onPress }: GroupRowProps) {
  const [entry] = group;
  const { createdAt, detail } = entry;
  const captionParts = [formatTime(createdAt), 'terms' in detail && formatShareTerms(detail.terms)];
  const viewerId = useAuthState().user?.id;
  const sentence = useNodeStore(({ nodesById }) =>
    describeGroup(group, { nodesById, viewerId, isPartial }),
  );
  return (
    <EntryRowLayout
      {...{ entry, sentence, isExpanded, onPress }}
      caption={captionParts.filter(Boolean).join(' · ')}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
    </EntryRowLayout>
  );
}
