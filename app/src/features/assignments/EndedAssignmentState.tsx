import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function EndedAssignmentState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      pictureId="clipboard"
      title={t('assignments.ended')}
      message={t('assignments.endedBody')}
      action={{
        label: t('assignments.endedAction'),
        onPress: () => navigation.navigate('AdminTabs', { screen: 'Assignments' }, { pop: true }),
      }}
    />
  );
}
