import { html } from '../core/html';
import type { Page } from './sendPage';

export const NOT_FOUND_PAGE: Page = {
  status: 404,
  title: 'Page not found',
  tone: 'neutral',
  icon: 'information',
  body: html`<p class="card centered">Check that the whole link was copied, or scan the QR code again.</p>
    <a class="button" href="/">Go to Lanyard</a>`,
};

export const ERROR_PAGE: Page = {
  status: 500,
  title: 'That didn’t load',
  tone: 'neutral',
  icon: 'warning',
  body: html`<p class="card centered">Something went wrong on our side. Your link may still be good.</p>
    <a class="button" href="">Try again</a>`,
};
