import type { PassportEntry } from '@lanyard/domain/passport/passport';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { EntryStatusChip } from './EntryStatusChip';
import { useEntryText } from './useEntryText';
import { VerifiedTick } from './VerifiedTick';

/** A current entry is listed under its organisation. Any other entry names it, and shows its status instead of a tick. */
export function EntryRow({ entry }: { entry: PassportEntry }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { getTitle, formatValidity } = useEntryText();
  const { completion, status } = entry;
  const isCurrent = status === 'current';
  const lines = [
    formatDate(completion.completedDate),
    isCurrent ? formatValidity(entry) : completion.organisationName,
  ];

  return (
    <ListRow
      pictureId={completion.pictureId}
      title={getTitle(completion)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={isCurrent ? <VerifiedTick /> : undefined}
      onPress={() => navigation.navigate('PassportEntry', { completionId: completion.id })}
    >
      {!isCurrent && <EntryStatusChip status={status} />}
    </ListRow>
  );
}
