import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { AUDIT_EVENT_TYPES } from '@lanyard/domain/records/auditEventTypes';
import { buildAuditEvent, buildPersonReference } from '@lanyard/domain/testing/recordBuilders';
import { i18n } from '../../i18n/i18n';
import { describeEvent } from './describeEvent';

function describeFields(fields: Partial<AuditEvent>) {
  return describeEvent(
    i18n.t,
    buildAuditEvent({ actor: buildPersonReference('Alex Carter', 'admin1'), ...fields }),
  );
}

it('has a sentence for every event type', () => {
  const types = Object.values(AUDIT_EVENT_TYPES).flat();

  expect(types.filter((type) => describeFields({ type, details: { count: 2 } }).title === '')).toEqual([]);
});

it('words a signing', () => {
  expect(describeFields({})).toEqual({ title: 'Minh Nguyễn signed', detail: 'Working at heights · 100%' });
});

it('words a failed attempt', () => {
  const { title } = describeFields({ type: 'attempt.submitted', details: { passed: false } });

  expect(title).toBe('Minh Nguyễn did not pass a quiz');
});

it('words a count and a role', () => {
  expect(describeFields({ type: 'invitation.sent', details: { count: 3, role: 'supervisor' } })).toEqual({
    title: 'Alex Carter invited 3 people',
    detail: 'Supervisor',
  });
});

it('has no detail for a sentence that needs none', () => {
  expect(describeFields({ type: 'member.removed' })).toEqual({
    title: 'Alex Carter removed Minh Nguyễn',
    detail: '',
  });
});

it('words a pseudonymised person', () => {
  const subject = { ...buildPersonReference(), userId: null, displayName: null, salt: null };

  expect(describeFields({ subject }).title).toBe('A former worker signed');
});

it('keeps interpolation syntax in a name as text', () => {
  const subject = buildPersonReference('$t(common.delete) {{actor}}');

  expect(describeFields({ subject }).title).toBe('$t(common.delete) {{actor}} signed');
});

it('words a type from a later release', () => {
  expect(describeFields({ type: 'permit.issued' }).title).toBe('Alex Carter made a change');
});
