import { SIGN_IN_EXPIRY_MINUTES } from '@lanyard/domain/api/auth';
import { LINK_PATHS } from '@lanyard/domain/links';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { html, type SafeHtml } from '../core/html';
import type { Settings } from '../core/settings';
import { getTranslator } from '../locales/translate';
import { getPictureUri } from './pageAssets';
import type { Page } from './sendPage';

/** `path` starts with a slash, as the public link's does. */
function renderAppLink(settings: Settings, language: string, path: string): SafeHtml {
  const label = getTranslator(language)('pages.openApp');
  return html`<a id="app-link" class="button" href="${settings.appLinkPrefix}${path.slice(1)}">${label}</a>`;
}

function renderStoreLinks({ ios, android }: Settings, language: string, instructionKey: string): SafeHtml {
  const translate = getTranslator(language);
  return html`<section class="card stack">
    <h2>${translate('pages.noAppTitle')}</h2>
    <p class="muted">${translate(instructionKey)}</p>
    <div class="buttons">
      <a class="button secondary" href="${ios.storeUrl}">App Store</a>
      <a class="button secondary" href="${android.storeUrl}">Google Play</a>
    </div>
  </section>`;
}

function renderStep(pictureId: PictureId, title: string, description?: string): SafeHtml {
  return html`<div class="row">
    <img src="${getPictureUri(pictureId)}" alt="" width="48" height="48" />
    <div>
      <h2>${title}</h2>
      ${description && html`<p class="muted">${description}</p>`}
    </div>
  </div>`;
}

export function createHomePage(settings: Settings, language: string): Page {
  const translate = getTranslator(language);
  return {
    language,
    title: translate('pages.homeTitle'),
    heading: 'Lanyard',
    introduction: html`<p>${translate('pages.homeIntro')}</p>`,
    body: html`${renderAppLink(settings, language, '/')}
      <section class="card stack">
        ${renderStep('mobile-phone', translate('poster.scan'))}
        ${renderStep('hard-hat', translate('poster.learn'))}
        ${renderStep('id-card', translate('poster.sign'))}
      </section>
      ${renderStoreLinks(settings, language, 'pages.homeInstall')}`,
  };
}

export function createSignInPage(settings: Settings, language: string): Page {
  const translate = getTranslator(language);
  return {
    language,
    title: translate('signIn.subject'),
    introduction: html`<p>${translate('pages.signInIntro', { minutes: String(SIGN_IN_EXPIRY_MINUTES) })}</p>`,
    scriptPath: 'pages/signIn.js',
    body: html`${renderAppLink(settings, language, LINK_PATHS.signIn)}
      <section id="incomplete-link" class="card stack" hidden>
        <h2>${translate('pages.incompleteTitle')}</h2>
        <p class="muted">${translate('pages.incompleteBody')}</p>
      </section>
      <section class="card">
        ${renderStep('envelope', translate('pages.otherDeviceTitle'), translate('pages.otherDeviceBody'))}
      </section>
      ${renderStoreLinks(settings, language, 'pages.signInInstall')}`,
  };
}

/** The code is not looked up, so the page cannot be used to guess codes or to learn a site's name. */
export function createJoinPage(settings: Settings, language: string, code: string): Page {
  const translate = getTranslator(language);
  return {
    language,
    title: translate('pages.joinTitle'),
    introduction: html`<p>${translate('pages.joinIntro')}</p>`,
    body: html`${renderAppLink(settings, language, `${LINK_PATHS.join}/${code}`)}
      <section class="card centered">
        <h2>${translate('pages.siteCode')}</h2>
        <p class="code" dir="ltr" translate="no">${code}</p>
      </section>
      ${renderStoreLinks(settings, language, 'pages.joinInstall')}`,
  };
}
