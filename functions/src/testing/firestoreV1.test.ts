import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { assignmentSchema } from '@lanyard/domain/entities/assignment';
import { attemptSchema } from '@lanyard/domain/entities/attempt';
import { auditEventSchema } from '@lanyard/domain/entities/auditEvent';
import { checkpointSchema } from '@lanyard/domain/entities/checkpoint';
import { completionSchema } from '@lanyard/domain/entities/completion';
import { crewSchema } from '@lanyard/domain/entities/crew';
import { invitationSchema } from '@lanyard/domain/entities/invitation';
import { jobRoleSchema } from '@lanyard/domain/entities/jobRole';
import { mediaFileSchema } from '@lanyard/domain/entities/mediaFile';
import { membershipSchema } from '@lanyard/domain/entities/membership';
import { moduleSchema } from '@lanyard/domain/entities/module';
import { moduleDraftSchema } from '@lanyard/domain/entities/moduleDraft';
import { moduleVersionSchema } from '@lanyard/domain/entities/moduleVersion';
import { organisationSchema } from '@lanyard/domain/entities/organisation';
import { passportShareSchema } from '@lanyard/domain/entities/passportShare';
import { signatureSchema } from '@lanyard/domain/entities/signature';
import { siteCodeSchema, siteSchema } from '@lanyard/domain/entities/site';
import { sourceDocumentSchema } from '@lanyard/domain/entities/sourceDocument';
import { userSchema } from '@lanyard/domain/entities/user';
import { createVerifyLink } from '@lanyard/domain/links';
import { createPublicKeys } from '@lanyard/domain/records/seals';
import { verifyArchive } from '@lanyard/domain/reports/verifyArchive';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { downloadReport } from '../reports/testing/downloadReport';
import fixture from './firestoreV1.json';

// The fixture is frozen. A change that fails these tests needs a migration, not a new fixture.

const backend = await useTestBackend();
const publicKeys = { keys: [...fixture.publicKeys.keys, ...backend.context.settings.signingPublicKeys.keys] };

const SCHEMAS = {
  assignments: assignmentSchema,
  attempts: attemptSchema,
  auditEvents: auditEventSchema,
  checkpoints: checkpointSchema,
  completions: completionSchema,
  crews: crewSchema,
  invitations: invitationSchema,
  jobRoles: jobRoleSchema,
  mediaFiles: mediaFileSchema,
  memberships: membershipSchema,
  moduleDrafts: moduleDraftSchema,
  modules: moduleSchema,
  moduleVersions: moduleVersionSchema,
  organisations: organisationSchema,
  passportShares: passportShareSchema,
  signatures: signatureSchema,
  siteCodes: siteCodeSchema,
  sites: siteSchema,
  sourceDocuments: sourceDocumentSchema,
  users: userSchema,
};

function listDocuments(collection) {
  return Object.entries(fixture.documents).flatMap(([path, document]) =>
    new RegExp(`^${collection}/[^/]+$`).test(path) ? [document] : [],
  );
}

beforeAll(() =>
  Promise.all(
    Object.entries(fixture.documents).map(([path, document]) => backend.firestore.doc(path).set(document)),
  ),
);

beforeEach(() => {
  backend.clock.setNow(fixture.exportedAt);
  backend.setSettings({ SIGNING_PUBLIC_KEYS: JSON.stringify(publicKeys) });
});

it.each(Object.entries(SCHEMAS))('opens every document of %s whole', (collection, schema) => {
  const documents = listDocuments(collection);

  expect(schema.array().min(1).parse(documents)).toEqual(documents);
});

it('verifies the stored Passport share', async () => {
  const [{ token }] = listDocuments('passportShares');

  const page = await (await fetch(createVerifyLink(backend.origin, token))).text();

  expect(page).toContain('<header class="success">');
});

it('exports an archive of the stored records that verifies', async () => {
  const archive = await downloadReport(backend, fixture, 'archive');

  expect(await verifyArchive(archive, createPublicKeys(publicKeys))).toMatchObject({
    completionCount: 2,
    fileFindings: [],
    recordFindings: [],
  });
});
