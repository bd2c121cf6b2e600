import type { Notification } from '@sdc/contracts';

export interface PushMessage {
  pushToken: string;
  notification: Notification;
}

/** A message that the push service accepted. Its receipt becomes available later. */
export interface PushTicket {
  id: string;
  pushToken: string;
}

export interface PushResult {
  tickets: PushTicket[];
  /** Tokens that no longer belong to an installed app. */
  unregisteredTokens: string[];
}

/** Delivers notifications to phones. */
export interface Notifier {
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
  /** Reads the receipts of `tickets` and returns the tokens that they report as unregistered. */
  findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]>;
}
