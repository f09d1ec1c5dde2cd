import type { RecordDetail } from '@lanyard/domain/api/records';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { StatusChip } from '../../../components/StatusChip';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import { sizes } from '../../../theme/spacing';
import { AnswerRow } from './AnswerRow';

interface AttemptCardProps {
  detail: RecordDetail;
  attempt: Attempt;
  number: number;
}

function AttemptCard({ detail: { completion, version }, attempt, number }: AttemptCardProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { scorePct, passed } = attempt;
  const time = formatInstant(attempt.finishedAt, 'dateTime', completion.timeZone);
  const isSigned = attempt.id === completion.attemptId;

  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="sm" style={{ minHeight: sizes.touchTarget }}>
          <Stack fill gap="xs">
            <Row gap="sm" wrap>
              <AppText variant="bodyStrong">{t('records.detail.attempt', { number })}</AppText>
              <StatusChip
                tone={passed ? 'success' : 'danger'}
                icon={passed ? 'check' : 'close'}
                label={t(passed ? 'records.detail.attemptPassed' : 'records.detail.attemptFailed', {
                  scorePct,
                })}
              />
              {isSigned && <StatusChip tone="info" icon="draw" label={t('records.detail.attemptSigned')} />}
            </Row>
            <AppText variant="caption" color="textMuted">
              {attempt.deviceOffline ? t('records.detail.attemptOffline', { time }) : time}
            </AppText>
          </Stack>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
        </Row>
      </Touchable>
      {isExpanded && version && (
        <>
          <Divider />
          {version.questions.map((question) => (
            <AnswerRow
              key={question.id}
              question={question}
              attempt={attempt}
              sourceLanguage={version.sourceLanguage}
            />
          ))}
        </>
      )}
    </Card>
  );
}

export function AttemptsSection({ detail }: { detail: RecordDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('records.detail.attempts')} />
      {detail.attempts.map((attempt, index) => (
        <AttemptCard key={attempt.id} detail={detail} attempt={attempt} number={index + 1} />
      ))}
    </>
  );
}
