import { SHARE_LIFETIME_DAYS } from '@lanyard/domain/entities/passportShare';
import { RETENTION_YEARS } from '@lanyard/domain/records/retention';
import { html, type SafeHtml } from '../core/html';
import type { Settings } from '../core/settings';
import type { Page } from './sendPage';

function renderSection(title: string, points: (string | SafeHtml)[]): SafeHtml {
  return html`<section class="card stack">
    <h2>${title}</h2>
    <ul>
      ${points.map((point) => html`<li>${point}</li>`)}
    </ul>
  </section>`;
}

export function createPrivacyPage({ privacyContactEmail }: Settings): Page {
  const sections = [
    renderSection('What Lanyard collects', [
      'Your name, email address and language.',
      'The organisations and sites that you join, with your crew, job role and company.',
      'Your quiz answers, scores, signatures and the time of each, so that your employer can show that you were inducted.',
      'Your location at the moment that you sign, only if you allow it. You can sign without it.',
    ]),
    renderSection('Who can see it', [
      'An organisation’s admins see your training with that organisation. Its supervisors see their own sites.',
      'An employer never sees your records from another employer, unless you share them.',
      `Anyone with a Passport link that you made sees your name, and the titles, organisations and dates of the inductions that you picked. They never see scores, answers, your signature, email address or location. A link works for ${SHARE_LIFETIME_DAYS} days, and you can revoke it sooner.`,
      'Lanyard has no advertising or analytics, and does not sell your data.',
    ]),
    renderSection('Where it is kept', [
      'Records are stored in Sydney, and are encrypted in transit and at rest.',
      'The sign-in service, Firebase Authentication, runs in the United States. It receives a random account number and your device’s network address, but not your name or email address.',
      'A mail service receives your email address and the messages that Lanyard sends you.',
      'When an employer drafts or translates training, an AI service receives the text of their document or module, and may process it outside Australia. It never receives your profile or records.',
    ]),
    renderSection('How long it is kept', [
      `Completions, signatures, quiz attempts and the activity log are kept for ${RETENTION_YEARS} years. Nobody can delete them sooner, not even your employer.`,
      'Your profile is kept until you ask for its deletion.',
    ]),
    renderSection('Your choices', [
      'In the app, open Profile to correct your name or to download all your data.',
      'Choose “Request data deletion” in Profile to remove your profile, email address, sign-in account and Passport links at once. The app first shows which records are kept, and until when. After that date your name, signature and location are erased from them.',
      html`For a question, a complaint or a deletion without the app, write to
        <a href="mailto:${privacyContactEmail}">${privacyContactEmail}</a>. If the answer does not satisfy
        you, you can complain to the Office of the Australian Information Commissioner.`,
    ]),
  ];
  return {
    title: 'Privacy notice',
    introduction: html`<p>What Lanyard keeps about you, who sees it, and how to remove it.</p>`,
    body: html`${sections}`,
  };
}
