import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useWorkforce } from '../../../data/WorkforceProvider';
import { useInvitations } from '../../people/hooks/useInvitations';

export function PeopleCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeMembers = useWorkforce().data?.filter(({ status }) => status === 'active');
  const invitationCount = useInvitations().data?.length ?? 0;
  const summary = [
    activeMembers && t('organisation.peopleCount', { count: activeMembers.length }),
    invitationCount > 0 && t('organisation.invitedCount', { count: invitationCount }),
  ];

  return (
    <Card padding="list">
      <ListRow
        pictureId="worker"
        title={t('organisation.people')}
        subtitle={summary.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('People')}
      />
    </Card>
  );
}
