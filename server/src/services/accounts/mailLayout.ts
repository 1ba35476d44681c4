import escapeHtml from 'escape-html';

import type { MailMessage } from '../../adapters/mailer';

/** Every field is plain text. */
export interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  /** What the reader must type into the app. */
  highlight: string;
  instructions: string;
  footer: string;
}

// Mail clients ignore style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#f1f5f9;color:#0f172a;font:16px/1.5 Roboto,Helvetica,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:24px;background:#ffffff;border-radius:16px',
  brand: 'margin:0;color:#4f46e5;font-size:18px;font-weight:700',
  heading: 'margin:24px 0 8px;font-size:24px;line-height:1.25',
  highlight:
    'margin:24px 0;padding:16px;background:#eef2ff;border-radius:12px;font-size:20px;font-weight:700;text-align:center;word-break:break-word',
  footer: 'margin:24px 0 0;color:#475569;font-size:14px',
};

function renderHtml(content: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<p style="${STYLES.brand}">Prepline</p>
<h1 style="${STYLES.heading}">${escapeHtml(content.heading)}</h1>
<p>${escapeHtml(content.introduction)}</p>
<p style="${STYLES.highlight}">${escapeHtml(content.highlight)}</p>
<p>${escapeHtml(content.instructions)}</p>
<p style="${STYLES.footer}">${escapeHtml(content.footer)}</p>
</div>
</body>
</html>`;
}

export function renderMail(to: string, content: MailContent): MailMessage {
  const { subject, heading, introduction, highlight, instructions, footer } = content;
  const text = [heading, introduction, highlight, instructions, footer].join('\n\n');

  return { to, subject, text, html: renderHtml(content) };
}
