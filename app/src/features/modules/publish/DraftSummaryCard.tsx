import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PictureTile } from '../../../components/PictureTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';

export function DraftSummaryCard({ content }: { content: DraftContent }) {
  const { t } = useTranslation();
  const { title, pictureId, languageCount } = summariseDraft(content);

  return (
    <Card>
      <Row>
        <PictureTile pictureId={pictureId} size={64} />
        <Stack fill gap="none">
          <AppText variant="cardTitle">{title || t('modules.untitled')}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${t('modules.counts.steps', { count: content.steps.length })} · ${t('modules.counts.questions', { count: content.questions.length })}`}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`${t('modules.counts.languages', { count: languageCount })} · ${t('modules.publish.passMark', { passMark: content.passMark })}`}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
