import { LINK_PATHS } from '@lanyard/domain/links';
import { PUBLIC_KEYS_PATH } from '@lanyard/domain/records/seals';
import { Router } from 'express';
import { html } from '../../core/html';
import { renderIcon } from '../../pages/icons';
import { sendPage, type Page } from '../../pages/sendPage';

const CHECKER_PAGE: Page = {
  title: 'Check an audit archive',
  introduction: html`<p>See whether any record in it was altered.</p>`,
  body: html`
    <section class="card stack">
      <label for="archive"><b>Audit archive (ZIP file)</b></label>
      <input id="archive" type="file" accept=".zip,application/zip" />
      <noscript>The check runs in your browser, so it needs JavaScript.</noscript>
    </section>
    <section id="result" class="card stack" role="status" hidden></section>
    <p class="note muted">
      ${renderIcon('shield')}
      <span>
        The file stays on your device. It is checked against
        <a href="${PUBLIC_KEYS_PATH}">this site's published keys</a>, never against keys in the archive.
      </span>
    </p>
  `,
  stylePath: 'reports/checker.css',
  // `npm run build:checker` bundles it from checkerScript.ts.
  scriptPath: 'reports/dist/checkerScript.js',
  policy: { 'connect-src': "'self'" },
};

export function createCheckerRouter(): Router {
  return Router().get(LINK_PATHS.checkArchive, (_request, response) => sendPage(response, CHECKER_PAGE));
}
