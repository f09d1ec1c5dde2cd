import { formatDate, formatInstant } from '@lanyard/domain/format';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import {
  summariseVerification,
  type Issuer,
  type Verification,
  type VerificationSummary,
  type VerifiedRecord,
} from '@lanyard/domain/passport/verification';
import { html, type SafeHtml } from '../core/html';
import { renderIcon, renderIconDefinition, type IconName } from '../pages/icons';
import { getPictureUri } from '../pages/pageAssets';
import type { Page } from '../pages/sendPage';
import { STATUS_LABELS } from './statusLabels';

/** A long list goes without pictures, which keeps the page under 50 KB on a weak signal. */
const MAX_PICTURES_SIZE_BYTES = 20_000;

const HEADER_ICONS: Record<VerificationSummary['tone'], IconName> = {
  success: 'tick',
  warning: 'warning',
  danger: 'cross',
};

/** The same for an expired, a revoked and an unknown token. */
export const INACTIVE_LINK_PAGE: Page = {
  status: 404,
  title: 'This link doesn’t work',
  tone: 'neutral',
  icon: 'information',
  isSelfContained: true,
  body: html`<section class="card stack centered">
    <h2>Nothing is verified</h2>
    <p class="muted">
      The link has expired, was revoked or is mistyped. Ask the worker to share their Induction Passport
      again.
    </p>
  </section>`,
};

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function describeSummary({ currentCount, totalCount, selfIssuedCount }: VerificationSummary): string {
  const counts =
    currentCount === totalCount
      ? formatCount(totalCount, 'verified induction')
      : `${currentCount} of ${formatCount(totalCount, 'induction')} current`;
  return selfIssuedCount > 0 ? `${counts} · ${selfIssuedCount} self-issued` : counts;
}

function describeDates({ completedDate, validUntil, status }: VerifiedRecord): SafeHtml {
  const validity =
    validUntil && `${status === 'expired' ? 'Was valid' : 'Valid'} until ${formatDate(validUntil, 'en')}`;
  return html`Completed ${formatDate(completedDate, 'en')}${validity && html`<br />${validity}`}`;
}

function renderRecord(record: VerifiedRecord, hasPicture: boolean): SafeHtml {
  const isCurrent = record.status === 'current';
  const chips = [
    !isCurrent && html`<span class="chip danger">${STATUS_LABELS[record.status]}</span>`,
    record.isSelfIssued && html`<span class="chip warning">Self-issued</span>`,
    record.otherName !== null &&
      html`<span class="chip warning">Signed as <bdi>${record.otherName}</bdi></span>`,
  ];
  return html`<li>
    ${hasPicture && html`<img src="${getPictureUri(record.pictureId)}" alt="" />`}
    <div>
      <b><bdi>${record.moduleTitle}</bdi></b>
      <p>${describeDates(record)}</p>
      ${chips}
    </div>
    ${
      isCurrent
        ? html`<svg role="img" aria-label="${STATUS_LABELS.current}"><use href="#tick" /></svg>`
        : html`<svg class="void" aria-hidden="true"><use href="#cross" /></svg>`
    }
  </li>`;
}

function renderIssuer({ name, abn, creatorEmailDomain, records }: Issuer, hasPictures: boolean): SafeHtml {
  return html`<section class="card">
    <h2><bdi>${name}</bdi></h2>
    <p class="muted">
      ${abn ? `ABN ${formatAbn(abn)} (as declared)` : 'No ABN declared'}<br />Set up from
      @${creatorEmailDomain}
    </p>
    <ul class="records">
      ${records.map((record) => renderRecord(record, hasPictures))}
    </ul>
  </section>`;
}

function renderNotices(verification: Verification, summary: VerificationSummary): SafeHtml {
  const { unverifiedCount, hasProfileNameChanged } = verification;
  const notices = [
    unverifiedCount > 0 && {
      tone: 'danger',
      text: `${formatCount(unverifiedCount, 'shared record')} could not be verified and ${unverifiedCount === 1 ? 'is' : 'are'} not shown.`,
    },
    summary.hasSeveralNames && { tone: 'warning', text: 'These records were signed under different names.' },
    hasProfileNameChanged && {
      tone: 'warning',
      text: 'This is the name recorded at signing. The worker’s profile now has a different name.',
    },
  ];
  return html`${notices.map((notice) => notice && html`<p class="notice ${notice.tone}">${notice.text}</p>`)}`;
}

function renderNote(icon: IconName, text: string | SafeHtml): SafeHtml {
  return html`<p class="note muted">${renderIcon(icon)}<span>${text}</span></p>`;
}

function renderNotes({ expiresAt, timeZone }: Verification, { selfIssuedCount }: VerificationSummary) {
  const expiry = formatInstant(expiresAt, 'en', 'long', timeZone);
  return [
    renderNote(
      'person',
      html`<b>Check the name against photo ID.</b> An induction is not a licence or a White Card.`,
    ),
    renderNote(
      'shield',
      `Each ticked record was signed by the worker and has not changed since. This link works until ${expiry}.`,
    ),
    renderNote(
      'information',
      'Anyone can set up an organisation under any name, so check its ABN and the email domain of its creator.',
    ),
    selfIssuedCount > 0 &&
      renderNote(
        'warning',
        'Self-issued means that the worker was an admin of that organisation when they signed.',
      ),
  ];
}

function doPicturesFit(issuers: Issuer[]): boolean {
  const pictureUris = issuers.flatMap(({ records }) =>
    records.map(({ pictureId }) => getPictureUri(pictureId)),
  );
  return pictureUris.reduce((sizeBytes, uri) => sizeBytes + uri.length, 0) <= MAX_PICTURES_SIZE_BYTES;
}

export function createVerificationPage(verification: Verification): Page {
  const { workerName, issuers, checkedAt, timeZone } = verification;
  const summary = summariseVerification(verification);
  const hasPictures = doPicturesFit(issuers);
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

  return {
    title: 'Induction Passport',
    heading: workerName ?? 'Not verified',
    tone: summary.tone,
    icon: HEADER_ICONS[summary.tone],
    introduction: html`<p><b>${describeSummary(summary)}</b></p>
      <p class="checked">
        Checked ${formatInstant(checkedAt, 'en', 'dateTime', timeZone)} ${cityName} time
      </p>`,
    stylePath: 'passport/verification.css',
    isSelfContained: true,
    body: html`${renderIconDefinition('tick')}${renderIconDefinition('cross')}
    ${renderNotices(verification, summary)} ${issuers.map((issuer) => renderIssuer(issuer, hasPictures))}
    ${renderNotes(verification, summary)}`,
  };
}
