import { useAuthState, useNodeStore } from '../../services';
import { formatTime, Icon } from '../../ui';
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
  const viewerId = useAuthState().user?.id;
  const sentence = useNodeStore(({ nodesById }) =>
    describeGroup(group, { nodesById, viewerId, isPartial }),
  );
  return (
    <EntryRowLayout
      {...{ entry, sentence, isExpanded, onPress }}
      caption={formatTime(entry.createdAt)}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
    </EntryRowLayout>
  );
}
