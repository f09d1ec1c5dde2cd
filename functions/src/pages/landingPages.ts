import { SIGN_IN_EXPIRY_MINUTES } from '@lanyard/domain/api/auth';
import { LINK_PATHS } from '@lanyard/domain/links';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { html, type SafeHtml } from '../core/html';
import type { Settings } from '../core/settings';
import { getPictureUri } from './pageAssets';
import type { Page } from './sendPage';

/** `path` starts with a slash, as the public link's does. */
function renderAppLink(settings: Settings, path: string): SafeHtml {
  return html`<a id="app-link" class="button" href="${settings.appLinkPrefix}${path.slice(1)}"
    >Open Lanyard</a
  >`;
}

function renderStoreLinks({ ios, android }: Settings, instruction: string): SafeHtml {
  return html`<section class="card stack">
    <h2>Don’t have the app?</h2>
    <p class="muted">${instruction}</p>
    <div class="buttons">
      <a class="button secondary" href="${ios.storeUrl}">App Store</a>
      <a class="button secondary" href="${android.storeUrl}">Google Play</a>
    </div>
  </section>`;
}

function renderStep(pictureId: PictureId, title: string, description: string): SafeHtml {
  return html`<div class="row">
    <img src="${getPictureUri(pictureId)}" alt="" width="48" height="48" />
    <div>
      <h2>${title}</h2>
      <p class="muted">${description}</p>
    </div>
  </div>`;
}

export function createHomePage(settings: Settings): Page {
  return {
    title: 'Safety inductions',
    heading: 'Lanyard',
    introduction: html`<p>Safety inductions in your language, on your phone.</p>`,
    body: html`${renderAppLink(settings, '/')}
      <section class="card stack">
        ${renderStep('mobile-phone', 'Scan', 'Scan the QR code at the gate to join your site.')}
        ${renderStep('hard-hat', 'Learn and sign', 'Short steps, pictures and a quiz. It works without signal.')}
        ${renderStep('id-card', 'Carry your Passport', 'Show your completed inductions at the next site.')}
      </section>
      ${renderStoreLinks(settings, 'Install it, then sign in with your email address.')}`,
  };
}

export function createSignInPage(settings: Settings): Page {
  return {
    title: 'Sign in to Lanyard',
    introduction: html`<p>This link works once, for ${SIGN_IN_EXPIRY_MINUTES} minutes.</p>`,
    scriptPath: 'pages/signIn.js',
    body: html`${renderAppLink(settings, LINK_PATHS.signIn)}
      <section id="incomplete-link" class="card stack" hidden>
        <h2>This link is incomplete</h2>
        <p class="muted">Open it again from the email, or type the code from the email into the app.</p>
      </section>
      <section class="card">
        ${renderStep('envelope', 'Not on your phone?', 'Type the code from the same email into the app.')}
      </section>
      ${renderStoreLinks(settings, 'Install it, then open the link in the email again.')}`,
  };
}

/** The code is not looked up, so the page cannot be used to guess codes or to learn a site's name. */
export function createJoinPage(settings: Settings, code: string): Page {
  return {
    title: 'Join your site',
    introduction: html`<p>Do your safety induction in the Lanyard app.</p>`,
    body: html`${renderAppLink(settings, `${LINK_PATHS.join}/${code}`)}
      <section class="card centered">
        <h2>Site code</h2>
        <p class="code" translate="no">${code}</p>
      </section>
      ${renderStoreLinks(settings, 'Install it and sign in. Then scan the QR code again, or type the site code.')}`,
  };
}
