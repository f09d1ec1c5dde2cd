import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/spacing';
import { useInvitations } from '../hooks/useInvitations';

export function InvitationsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInvitations().data?.length;
  if (!count) return null;

  return (
    <Card padding="list" style={styles.card}>
      <ListRow
        pictureId="envelope"
        title={t('people.invitations.count', { count })}
        onPress={() => navigation.navigate('Invitations')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
