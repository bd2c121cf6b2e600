import type { AccessLevel, Notification, ShareRequest } from '@sdc/contracts';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

interface ShareRequestsTable {
  id: string;
  sequenceNumber: GeneratedAlways<number>;
  kind: ShareRequest['kind'];
  fromUserId: string;
  toUserId: string;
  /** The ids of `nodes`, for the index that finds the requests of a node. */
  nodeIds: string[];
  /** The names that the nodes had when the request was sent. */
  nodes: ColumnType<ShareRequest['nodes'], string, string>;
  accessLevel: AccessLevel;
  accessExpiresAt: ColumnType<Date | null, string | null, never>;
  /** Can remain `pending` for a few seconds after `expiresAt`. */
  status: ShareRequest['status'];
  createdAt: ColumnType<Date, string, never>;
  expiresAt: ColumnType<Date, string, never>;
}

interface InvitationsTable {
  id: string;
  sequenceNumber: GeneratedAlways<number>;
  tokenHash: Buffer;
  inviterId: string;
  /** Null for all nodes of the inviter. */
  nodeIds: string[] | null;
  excludedNodeIds: string[];
  accessLevel: AccessLevel;
  accessExpiresAt: ColumnType<Date | null, string | null, never>;
  label: string | null;
  email: string | null;
  hasAdmittedUser: Generated<boolean>;
  createdAt: Date;
  expiresAt: Date;
}

/** The terms on which the future nodes of an owner are shared with a member. */
interface MembershipsTable {
  ownerId: string;
  memberId: string;
  accessLevel: AccessLevel;
  accessExpiresAt: ColumnType<Date | null, string | null, string | null>;
}

interface NotificationsTable extends Omit<Notification, 'createdAt' | 'ruleId'> {
  ruleId: string | null;
  sequenceNumber: GeneratedAlways<number>;
  userId: string;
  createdAt: ColumnType<Date, string, never>;
}

/** Push messages whose receipts have not been read yet. */
interface PushTicketsTable {
  id: string;
  pushToken: string;
  createdAt: Date;
}

interface AlertSummariesTable {
  nodeId: string;
  /** Null while no alert is deferred. */
  summary: ColumnType<
    { texts: string[]; counts?: number[]; omittedCount: number } | null,
    string,
    string | null
  >;
  lastSentAt: Date | null;
  /** Of the node's latest alert messages, newest first. */
  fingerprints: ColumnType<number[], never, never>;
}

export interface SharingTables {
  shareRequests: ShareRequestsTable;
  invitations: InvitationsTable;
  memberships: MembershipsTable;
  notifications: NotificationsTable;
  pushTickets: PushTicketsTable;
  alertSummaries: AlertSummariesTable;
}
