import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../i18n/useFormatters';
import { useOutbox } from '../../sync/useOutbox';
import { useModuleText } from '../training/useModuleText';
import { EntryStatusChip } from './EntryStatusChip';

/** Lists the signed inductions that are still in the outbox. */
export function PendingEntries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant } = useFormatters();
  const { getTitle } = useModuleText();
  const { pendingCompletions } = useOutbox();
  if (pendingCompletions.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('passport.pendingTitle')} />
      <Card padding="list">
        {pendingCompletions.map(({ key, moduleVersion, request, isRefused }) => (
          <ListRow
            key={key}
            {...getTitle(moduleVersion)}
            pictureId={moduleVersion.pictureId}
            subtitle={formatInstant(request.signedAt, 'long')}
            onPress={() => navigation.navigate('PendingItems')}
          >
            <EntryStatusChip status={isRefused ? 'refused' : 'pending'} />
          </ListRow>
        ))}
      </Card>
    </>
  );
}
