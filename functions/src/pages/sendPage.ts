import { getTextDirection } from '@lanyard/domain/languages';
import { LINK_PATHS } from '@lanyard/domain/links';
import type { Response } from 'express';
import { createHash } from 'node:crypto';
import { html, SafeHtml } from '../core/html';
import { getTranslator } from '../locales/translate';
import { renderIcon, type IconName } from './icons';
import { readAssetText } from './pageAssets';

export interface Page {
  /** Also the heading, unless `heading` is set. It must hold nothing personal: browsers keep it in history. */
  title: string;
  heading?: string;
  /** Defaults to English. */
  language?: string;
  /** Paragraphs under the heading. */
  introduction?: SafeHtml;
  /** The header's colour. Defaults to the brand's orange. */
  tone?: 'success' | 'warning' | 'danger' | 'neutral';
  /** Defaults to the logo. */
  icon?: IconName;
  /** Built from the classes in `assets/pages/page.css`. */
  body: SafeHtml;
  /** A style sheet and a script in `functions/assets/`, which are inlined and allowed by their hashes. */
  stylePath?: string;
  scriptPath?: string;
  /** Further Content-Security-Policy directives, or replacements, such as `{ 'connect-src': "'self'" }`. */
  policy?: Record<string, string>;
  /** Uses the system font, so that the page is complete in one request. */
  isSelfContained?: boolean;
  status?: number;
}

const HEADERS = {
  'Cache-Control': 'no-store',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function createPolicy(page: Page, style: string, script: string | undefined): string {
  const directives = {
    'default-src': "'none'",
    'base-uri': "'none'",
    'form-action': "'none'",
    'frame-ancestors': "'none'",
    'img-src': 'data:',
    'style-src': getHashSource(style),
    ...(!page.isSelfContained && { 'font-src': "'self'" }),
    ...(script && { 'script-src': getHashSource(script) }),
    ...page.policy,
  };
  return Object.entries(directives)
    .map((directive) => directive.join(' '))
    .join('; ');
}

function renderDocument(page: Page, style: string, script: string | undefined): SafeHtml {
  const { language = 'en' } = page;
  const logoSvg = readAssetText('pages/logo.svg');
  const logo = new SafeHtml(logoSvg.replace('<svg', '<svg aria-hidden="true"'));
  // A formatter would add white space inside these two elements, and so change their hashes.
  const styleElement = new SafeHtml(`<style>${style}</style>`);
  const scriptElement = script && new SafeHtml(`<script>${script}</script>`);

  return html`<!doctype html>
    <html lang="${language}" dir="${getTextDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <title>${page.title} · Lanyard</title>
        <link rel="icon" href="data:image/svg+xml;base64,${Buffer.from(logoSvg).toString('base64')}" />
        ${styleElement}
      </head>
      <body>
        <header class="${page.tone ?? 'brand'}">
          ${page.icon ? renderIcon(page.icon) : logo}
          <h1 dir="auto">${page.heading ?? page.title}</h1>
          ${page.introduction}
        </header>
        <main>${page.body}</main>
        <footer>
          <a href="/">${logo}Lanyard</a>
          <a href="${LINK_PATHS.privacy}">${getTranslator(language)('pages.privacy')}</a>
        </footer>
        ${scriptElement}
      </body>
    </html>`;
}

/** Sends `page` in the shared layout, with headers that allow nothing but its own style and script. */
export function sendPage(response: Response, page: Page): void {
  const stylePaths = [page.isSelfContained ? undefined : 'pages/font.css', 'pages/page.css', page.stylePath];
  const style = stylePaths.map((path) => (path ? readAssetText(path) : '')).join('');
  const script = page.scriptPath && readAssetText(page.scriptPath);

  response
    .status(page.status ?? 200)
    .set({ ...HEADERS, 'Content-Security-Policy': createPolicy(page, style, script) })
    .type('html')
    .send(renderDocument(page, style, script).markup);
}
