import type { ChannelMessage } from '@sdc/contracts';

export interface PushMessage {
  pushToken: string;
  notification: ChannelMessage;
}

/** A message that the push service accepted. Its receipt becomes available later. */
export interface PushTicket {
  id: string;
  pushToken: string;
}

/** An unregistered token no longer belongs to an installed app. */
export type PushResult =
  { status: 'accepted'; ticketId: string } | { status: 'unregistered' | 'refused' };

/** Delivers notifications to phones. */
export interface Notifier {
  /** Rejects if a later attempt can succeed. */
  sendMessage(message: PushMessage): Promise<PushResult>;
  /** Reads the receipts of `tickets` and returns the tokens that they report as unregistered. */
  findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]>;
  /** Fails the running requests. */
  close?(): Promise<void>;
}
