import { defineChannel } from '../../realtime/event-bus';

interface NodesChangedMessage {
  nodeIds: string[];
  /** Users whose access to one of the nodes began, changed or ended. */
  userIds: string[];
}

/** Announces every committed change of a node other than a report. */
export const nodesChangedChannel = defineChannel<NodesChangedMessage>('nodes-changed');
