import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { uploadSourceDocument } from '@lanyard/dev/testing/documents/uploadSourceDocument';
import { generateDraft, translateDraft } from '@lanyard/domain/api/ai';
import { requestMagicLink } from '@lanyard/domain/api/auth';
import { createOrganisation, lookUpSiteCode } from '@lanyard/domain/api/organisation';
import { createPassportShare } from '@lanyard/domain/api/passport';
import { invitePeople } from '@lanyard/domain/api/people';
import { DAY_MS } from '@lanyard/domain/dates';
import { beforeEach, describe, expect, it } from 'vitest';
import { consumeRateLimit } from '../core/rateLimit';
import { createRecordScenario } from '../records/testing/recordScenario';

const backend = await useTestBackend();
const scenario = await createRecordScenario(backend);
const { orgId, adminId } = scenario;
const { sourceDocumentId } = await uploadSourceDocument(backend, scenario, await buildTextPdf(1));
const completion = await scenario.sign({}, adminId);
const email = 'ana@example.com';
const texts = [{ key: 'title', text: 'Stop' }];

/** Returns the code with which a call is refused, or null. */
function findErrorCode(callable, request): Promise<string | null> {
  return backend.callAs(adminId, callable, { orgId, requestId: createUniqueId('request'), ...request }).then(
    () => null,
    (error) => error.code,
  );
}

beforeEach(() => backend.firestore.recursiveDelete(backend.firestore.collection('rateLimits')));

describe.each([
  ['signInMail', 10, email, requestMagicLink, { email, language: 'en' }, null],
  ['wrongSiteCodes', 10, adminId, lookUpSiteCode, { code: 'ZZZZZZ' }, 'code-not-recognised'],
  ['organisationsCreated', 10, adminId, createOrganisation, { name: 'Apex', defaultLanguage: 'en' }, null],
  ['passportShares', 50, adminId, createPassportShare, { completionIds: [completion.id] }, null],
  ['invitations', 500, orgId, invitePeople, { emails: [email], role: 'worker', siteIds: [] }, null],
  ['aiDraft', 40, orgId, generateDraft, { sourceDocumentId, excludedPageNumbers: [], language: 'en' }, null],
  ['aiTranslation', 600, orgId, translateDraft, { sourceLanguage: 'en', targetLanguage: 'vi', texts }, null],
])('the rate %s of %i', (name, maxCount, subject, callable, request, expectedCode) => {
  beforeEach(() =>
    consumeRateLimit(backend.context, { name, maxCount, windowMs: DAY_MS }, subject, maxCount - 1),
  );

  it('admits the last use', async () => {
    expect(await findErrorCode(callable, request)).toBe(expectedCode);
  });

  it('refuses the use after it', async () => {
    await findErrorCode(callable, request);

    expect(await findErrorCode(callable, request)).toBe('rate-limited');
  });
});

it('sends sign-in mails to a crew of 200 who ask at once', async () => {
  const emails = Array.from({ length: 200 }, (_, index) => `worker${index}@example.com`);

  await Promise.all(emails.map((email) => backend.callAs(null, requestMagicLink, { email, language: 'en' })));

  expect(emails.filter((email) => backend.inbox.listMessages(email).length !== 1)).toEqual([]);
});
