import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { describeEvent } from './describeEvent';

/** By event type, or else by the entity that starts the type. */
const PICTURE_IDS: Record<string, PictureId | undefined> = {
  'completion.revoked': 'stop',
  'member.joined': 'barrier',
  attempt: 'memo',
  crew: 'people',
  draft: 'memo',
  invitation: 'envelope',
  jobRole: 'toolbox',
  media: 'camera',
  member: 'worker',
  module: 'books',
  organisation: 'building',
  records: 'shield',
  reminder: 'bell',
  site: 'crane',
  siteCode: 'key',
  sourceDocument: 'document',
};

function getPictureId({ type, details }: AuditEvent): string {
  const modulePictureId = typeof details.pictureId === 'string' ? details.pictureId : undefined;
  return PICTURE_IDS[type] ?? modulePictureId ?? PICTURE_IDS[type.replace(/\..*/, '')] ?? 'clipboard';
}

/** One event as a sentence. An event about a completion opens its record. */
export function AuditEventRow({ event, timeText }: { event: AuditEvent; timeText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTimeColumn = !useIsNarrowScreen();
  const { title, detail } = describeEvent(t, event);
  const hasRecord = event.type.startsWith('completion.');

  const time = (
    <AppText variant="caption" color="textMuted">
      {timeText}
    </AppText>
  );
  const timeColumn = (
    <Row gap="none">
      {time}
      {hasRecord && <Icon name="chevron-right" size={18} color="textMuted" />}
    </Row>
  );

  return (
    <ListRow
      pictureId={getPictureId(event)}
      title={title}
      subtitle={detail}
      trailing={hasTimeColumn ? timeColumn : undefined}
      onPress={
        hasRecord ? () => navigation.navigate('RecordDetail', { completionId: event.entityId }) : undefined
      }
    >
      {!hasTimeColumn && time}
    </ListRow>
  );
}
