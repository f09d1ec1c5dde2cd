import { auditEventSchema } from '@lanyard/domain/entities/auditEvent';
import type { AuditEventType } from '@lanyard/domain/records/auditEventTypes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { useDocuments } from '../../data/useDocuments';
import { useNow } from '../../data/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueryFilter } from '../../services/database/Database';
import { useManagedOrganisation } from '../../session/SessionContext';
import { AuditEventRow } from '../records/AuditEventRow';

const EVENT_COUNT = 4;

const NOTABLE_TYPES: AuditEventType[] = [
  'completion.signed',
  'completion.revoked',
  'member.joined',
  'member.removed',
  'invitation.accepted',
  'module.published',
  'assignment.created',
  'reminder.sent',
];

/** Firestore allows 30 disjunctions in a query, so a supervisor's sites leave no room for a filter on type. */
const SUPERVISOR_READ_COUNT = 12;

function useLatestEvents() {
  const { orgId, isAdmin, membership } = useManagedOrganisation();
  const filter: QueryFilter = isAdmin
    ? ['type', 'in', NOTABLE_TYPES]
    : ['siteIds', 'array-contains-any', membership.supervisedSiteIds];
  const { data = [] } = useDocuments(
    {
      collection: 'auditEvents',
      where: [['orgId', '==', orgId], filter],
      orderBy: [
        ['at', 'desc'],
        ['id', 'desc'],
      ],
      limit: isAdmin ? EVENT_COUNT : SUPERVISOR_READ_COUNT,
    },
    auditEventSchema,
    { isLive: true, isSaved: false },
  );
  return data.filter((event) => NOTABLE_TYPES.some((type) => type === event.type)).slice(0, EVENT_COUNT);
}

export const LatestEvents = memo(function LatestEvents() {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const events = useLatestEvents();
  if (events.length === 0) return null;

  return (
    <>
      <SectionTitle
        title={t('dashboard.latest')}
        trailing={
          <Button
            variant="text"
            compact
            label={t('dashboard.auditLog')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        }
      />
      <Card padding="list">
        {events.map((event) => (
          <AuditEventRow key={event.id} event={event} timeText={formatAge(event.at, now)} />
        ))}
      </Card>
    </>
  );
});
