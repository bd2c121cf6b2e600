import escapeHtml from 'escape-html';
import { PRODUCT_NAME } from '../config/config';

export interface MailContent {
  subject: string;
  introduction: string;
  code?: string;
  link?: { label: string; url: string };
  conclusion: string;
  /** The page on which the recipient stops such mails. */
  unsubscribeUrl?: string;
}

const STYLES = {
  body: 'margin:0;padding:32px 16px;font:16px/1.5 system-ui,sans-serif',
  column: 'max-width:480px;margin:0 auto',
  heading: 'font-size:22px;line-height:1.3',
  code: 'margin:24px 0;font:700 34px ui-monospace,monospace;letter-spacing:6px',
  footer: 'margin-top:32px;padding-top:16px;border-top:1px solid #8886;font-size:14px',
};

function renderLink(label: string, url: string): string {
  return `<p><a href="${escapeHtml(url)}">${escapeHtml(label)}</a></p>`;
}

export function renderMail(content: MailContent) {
  const { subject, introduction, code, link, conclusion, unsubscribeUrl } = content;
  const linkText = link && `${link.label}: ${link.url}`;
  const paragraphs = [introduction, code, linkText, conclusion, unsubscribeUrl, PRODUCT_NAME];
  const text = paragraphs.filter((paragraph) => paragraph !== undefined).join('\n\n');
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${escapeHtml(subject)}</title>
  </head>
  <body style="${STYLES.body}">
    <div style="${STYLES.column}">
      <h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
      <p>${escapeHtml(introduction).replaceAll('\n', '<br>')}</p>
      ${code === undefined ? '' : `<p style="${STYLES.code}">${escapeHtml(code)}</p>`}
      ${link === undefined ? '' : renderLink(link.label, link.url)}
      <p>${escapeHtml(conclusion)}</p>
      ${unsubscribeUrl === undefined ? '' : renderLink('Stop these e-mails', unsubscribeUrl)}
      <p style="${STYLES.footer}">${PRODUCT_NAME}</p>
    </div>
  </body>
</html>`;
  const list = unsubscribeUrl === undefined ? undefined : { unsubscribe: unsubscribeUrl };
  return { subject, text, html, list };
}
