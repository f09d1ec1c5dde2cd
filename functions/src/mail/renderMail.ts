import { getTextDirection } from '@lanyard/domain/languages';
import { html } from '../core/html';

/** Every field is plain text. */
export interface MailContent {
  language: string;
  subject: string;
  paragraphs: string[];
  listItems?: string[];
  action?: { label: string; url: string };
  code?: { label: string; value: string };
  footer?: string;
}

function renderText({ paragraphs, listItems = [], action, code, footer }: MailContent): string {
  return [
    ...paragraphs,
    listItems.map((item) => `- ${item}`).join('\n'),
    action && `${action.label}:\n${action.url}`,
    code && `${code.label}\n${code.value}`,
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function renderHtml({ language, subject, paragraphs, listItems, action, code, footer }: MailContent): string {
  // On an inner element, because webmail clients drop the attributes of `html` and `body`.
  const direction = getTextDirection(language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body
        style="margin:0;padding:24px 12px;background:#F9FAFB;font:17px/1.5 Arial,sans-serif;color:#111827"
      >
        <div
          dir="${direction}"
          style="max-width:480px;margin:auto;border:1px solid #E5E7EB;border-radius:16px;overflow:hidden;background:#FFFFFF"
        >
          <div style="padding:20px 24px;background:#FF8A37;font-size:22px;font-weight:bold">Lanyard</div>
          <div style="padding:8px 24px 24px">
            <h1 style="font-size:22px">${subject}</h1>
            ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
            ${
              listItems &&
              html`<ul>
                ${listItems.map((item) => html`<li>${item}</li>`)}
              </ul>`
            }
            ${action && html`<a href="${action.url}" style="display:block;padding:16px;border-radius:14px;background:#FF6B35;color:#111827;font-weight:bold;text-align:center;text-decoration:none">${action.label}</a>`}
            ${
              code &&
              html`<p>${code.label}</p>
                <p
                  dir="ltr"
                  style="padding:16px;border-radius:12px;background:#F3F4F6;color:#1B365D;font:bold 28px monospace;letter-spacing:4px;text-align:center"
                >
                  ${code.value}
                </p>`
            }
            ${footer && html`<p style="font-size:14px;color:#6B7280">${footer}</p>`}
          </div>
        </div>
      </body>
    </html>`.markup;
}

export function renderMail(content: MailContent) {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
