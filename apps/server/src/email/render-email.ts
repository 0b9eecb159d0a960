import { colors, fontFamily, radius, spacing, typography } from '@daily-routine/design/tokens';
import escapeHtml from 'escape-html';
import type { Email } from '../services/email-sender';

/** Every string is plain text; the layout escapes it. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code, shown large. */
  code?: string;
  action?: { label: string; url: string };
  /** Small print, such as why the recipient got the email. */
  footnote?: string;
  /** Uses the colour of emergencies for the heading and the action. */
  isUrgent?: boolean;
}

const PRODUCT_NAME = 'Daily Routine';
const { light, dark } = colors;

/** Mail clients that drop style elements keep the inline, light styles. */
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; }
  .text { color: ${dark.text} !important; }
  .textMuted { color: ${dark.textMuted} !important; }
  .primary { color: ${dark.primary} !important; }
  .urgent { color: ${dark.urgent} !important; }
  .code { background: ${dark.primaryContainer} !important; }
}`;

function getFontStyle(variant: keyof typeof typography): string {
  const { fontWeight, fontSize, lineHeight } = typography[variant];
  return `font-family:${fontFamily},-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:${fontSize}px;line-height:${lineHeight}px;font-weight:${fontWeight}`;
}

function renderText(
  text: string,
  variant: keyof typeof typography,
  color: 'text' | 'textMuted' | 'primary' | 'urgent',
): string {
  const tag = variant === 'title' ? 'h1' : 'p';
  const style = `margin:0 0 ${spacing.lg}px;${getFontStyle(variant)};color:${light[color]};word-break:break-word`;
  return `<${tag} class="${color}" style="${style}">${escapeHtml(text)}</${tag}>`;
}

function renderWordmark(): string {
  const style = `margin:0 0 ${spacing.lg}px;${getFontStyle('heading')};font-weight:600;color:${light.primary}`;
  return `<p class="primary" style="${style}">${PRODUCT_NAME}</p>`;
}

function renderCode(code: string): string {
  const style = `margin:0 0 ${spacing.lg}px;padding:${spacing.xl}px 0;border-radius:${radius.control}px;background:${light.primaryContainer};color:${light.primary};${getFontStyle('display')};letter-spacing:${spacing.sm}px;text-align:center`;
  return `<p class="code primary" style="${style}">${escapeHtml(code)}</p>`;
}

function renderAction(
  { label, url }: NonNullable<EmailContent['action']>,
  background: string,
): string {
  const style = `display:inline-block;padding:${spacing.md}px ${spacing.xxl}px;border-radius:${radius.pill}px;background:${background};color:${light.onPrimary};${getFontStyle('heading')};text-decoration:none`;
  return `<p style="margin:${spacing.xl}px 0 ${spacing.lg}px"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;
}

function renderHtml(content: EmailContent): string {
  const { subject, heading, paragraphs, code, action, footnote, isUrgent } = content;
  const sidePadding = `${spacing.xl + spacing.sm}px`;
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;padding:${spacing.xxl}px ${spacing.md}px;background:${light.background}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px">
<tr><td style="padding:0 ${sidePadding}">${renderWordmark()}</td></tr>
<tr><td class="card" style="padding:${spacing.xxl}px ${sidePadding} ${spacing.lg}px;border-radius:${radius.card}px;background:${light.surface}">
${renderText(heading, 'title', isUrgent ? 'urgent' : 'text')}
${paragraphs.map((paragraph) => renderText(paragraph, 'body', 'text')).join('\n')}
${code ? renderCode(code) : ''}
${action ? renderAction(action, isUrgent ? light.urgent : light.primary) : ''}
</td></tr>
<tr><td style="padding:${spacing.lg}px ${sidePadding} 0">${footnote ? renderText(footnote, 'caption', 'textMuted') : ''}</td></tr>
</table>
</body>
</html>`;
}

function renderPlainText({ heading, paragraphs, code, action, footnote }: EmailContent): string {
  const actionLine = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, code, actionLine, footnote, PRODUCT_NAME]
    .filter(Boolean)
    .join('\n\n');
}

/** Renders `content` in the product's one layout, as HTML and as plain text. */
export function renderEmail(to: string, content: EmailContent): Required<Email> {
  return {
    to,
    subject: content.subject,
    text: renderPlainText(content),
    html: renderHtml(content),
  };
}
