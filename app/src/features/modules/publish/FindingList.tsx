import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { getLanguage } from '@lanyard/domain/languages';
import { LIMITS } from '@lanyard/domain/limits';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import type { PublishFinding } from './usePublishChecks';

interface FindingListProps {
  title: string;
  tone: 'danger' | 'warning';
  content: DraftContent;
  findings: PublishFinding[];
  onOpen: (finding: PublishFinding) => void;
}

export function FindingList({ title, tone, content, findings, onOpen }: FindingListProps) {
  const { t } = useTranslation();
  if (findings.length === 0) return null;

  function describeLocation({ stage, itemId }: PublishFinding): string {
    if (itemId === null) return t(`modules.stages.${stage}`);
    if (stage === 'translate') return getLanguage(itemId).englishName;
    const items = stage === 'steps' ? content.steps : content.questions;
    return t(`modules.${stage}.name`, { number: items.findIndex(({ id }) => id === itemId) + 1 });
  }

  return (
    <>
      <SectionTitle title={title} />
      <Card padding="list">
        {findings.map((finding, index) => (
          <ListRow
            key={index}
            leading={
              <IconTile
                icon={tone === 'danger' ? 'alert-circle-outline' : 'alert-outline'}
                tone={tone}
                size={36}
              />
            }
            title={t(`modules.findings.${finding.code}`, { limit: LIMITS.module.languageCount })}
            subtitle={describeLocation(finding)}
            onPress={() => onOpen(finding)}
          />
        ))}
      </Card>
    </>
  );
}
