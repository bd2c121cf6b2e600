import { CHANNELS_SCREEN_PATH, getMessagePath, type ChannelMessage } from '@sdc/contracts';
import type { MailContent } from '../../../platform/mail/mail.service';

const MAX_SUMMARY_LINE_COUNT = 20;

/** Combines `messages` into one title and body. Rare titles come first, so that a flood hides none. */
export function summarizeMessages(messages: Pick<ChannelMessage, 'title' | 'body'>[]) {
  const countsByTitle = new Map<string, number>();
  const entriesByText = new Map<string, { title: string; text: string; count: number }>();
  for (const { title, body } of messages) {
    const text = `${title}: ${body}`;
    countsByTitle.set(title, (countsByTitle.get(title) ?? 0) + 1);
    entriesByText.set(text, { title, text, count: (entriesByText.get(text)?.count ?? 0) + 1 });
  }
  const getTitleCount = ({ title }: { title: string }) => countsByTitle.get(title) ?? 0;
  const entries = [...entriesByText.values()]
    .sort((first, second) => getTitleCount(first) - getTitleCount(second))
    .slice(0, MAX_SUMMARY_LINE_COUNT);
  const lines = entries.map(({ text, count }) => (count > 1 ? `${text} (${count} times)` : text));
  const omittedCount = entries.reduce((total, { count }) => total - count, messages.length);
  if (omittedCount > 0) lines.push(`And ${omittedCount} more.`);
  const title = `${messages.length} notifications`;
  return { type: 'channel.summary' as const, title, body: lines.join('\n'), ruleId: undefined };
}

export function buildNotificationMail(message: ChannelMessage, publicUrl: string): MailContent {
  return {
    subject: message.title,
    introduction: message.body,
    link: { label: 'Open the app', url: publicUrl + getMessagePath(message) },
    conclusion: 'To stop these e-mails, turn off E-mail under Settings, Notifications.',
    unsubscribeUrl: publicUrl + CHANNELS_SCREEN_PATH,
  };
}
