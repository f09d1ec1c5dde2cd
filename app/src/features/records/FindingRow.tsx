import type { Finding } from '@lanyard/domain/records/findings';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function FindingRow({ finding, onPress }: { finding: Finding; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="shield-alert-outline" tone="danger" />}
      title={t('records.integrity.findingTitle', {
        recordType: t(`records.integrity.recordTypes.${finding.recordType}`),
        problem: t(`records.integrity.problems.${finding.problem}`),
      })}
      subtitle={finding.label ?? undefined}
      onPress={onPress}
    >
      <AppText variant="caption" color="textMuted" selectable>
        {finding.recordId}
      </AppText>
    </ListRow>
  );
}
