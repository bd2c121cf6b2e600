import escapeHtml from 'escape-html';
import { PRODUCT_NAME } from '../config/config';

export interface MailContent {
  subject: string;
  introduction: string;
  code?: string;
  conclusion: string;
}

const STYLES = {
  body: 'margin:0;padding:32px 16px;font:16px/1.5 system-ui,sans-serif',
  column: 'max-width:480px;margin:0 auto',
  heading: 'font-size:22px;line-height:1.3',
  code: 'margin:24px 0;font:700 34px ui-monospace,monospace;letter-spacing:6px',
  footer: 'margin-top:32px;padding-top:16px;border-top:1px solid #8886;font-size:14px',
};

export function renderMail({ subject, introduction, code, conclusion }: MailContent) {
  const paragraphs = [introduction, code, conclusion, PRODUCT_NAME];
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
      <p>${escapeHtml(introduction)}</p>
      ${code === undefined ? '' : `<p style="${STYLES.code}">${escapeHtml(code)}</p>`}
      <p>${escapeHtml(conclusion)}</p>
      <p style="${STYLES.footer}">${PRODUCT_NAME}</p>
    </div>
  </body>
</html>`;
  return { subject, text, html };
}
