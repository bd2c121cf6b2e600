import type { Channel, Notification } from '@sdc/contracts';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ChannelTables {
  notificationChannels: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    /** Of `webPush`, which ends with its session. */
    sessionId: string | null;
    type: Channel['type'];
    /** Identifies a mailbox or a push subscription, each of which has at most one channel. */
    destinationKey: string | null;
    /** The URL and keys. Null for `email`. */
    encryptedDestination: string | null;
    isEnabled: boolean;
    isFallback: boolean | null;
    lastResult: ColumnType<Channel['lastResult'], never, string | null>;
    version: Generated<number>;
  };
  /** Notifications that wait for a mail, and those that were mailed recently. */
  notificationMails: {
    notificationId: string;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    notification: JSONColumnType<Notification>;
    nodeIds: string[];
    createdAt: ColumnType<Date, string, never>;
    sentAt: Date | null;
    /** Equal for the notifications of one summary. */
    mailId: string | null;
  };
  /** A result applies while its session still has `pushToken`. */
  pushResults: {
    sessionId: string;
    pushToken: string;
    result: JSONColumnType<NonNullable<Channel['lastResult']>>;
  };
  webPushKeys: {
    publicKey: string;
    encryptedPrivateKey: string;
  };
}
