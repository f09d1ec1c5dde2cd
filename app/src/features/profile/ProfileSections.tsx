import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useSession } from '../../session/SessionContext';
import { StorageUsage } from './StorageUsage';
import { DataExportRow } from './DataExportRow';
import { LanguageRow } from './LanguageRow';
import { SignOutButton } from './SignOutButton';
import { WorkspaceSwitcher } from './WorkspaceSwitcher';

export function ProfileSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, email, deletionRequestedAt } = useSession().profile;
  const openDeletion = () => navigation.navigate('DeleteAccount');

  return (
    <>
      {deletionRequestedAt !== null && (
        <Banner
          tone="danger"
          message={t('profile.deletion.unfinished')}
          action={{ label: t('profile.deletion.finish'), onPress: openDeletion }}
        />
      )}
      <Row gap="lg">
        <Avatar name={displayName} size={72} variant="orange" />
        <Stack fill gap="none">
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {displayName}
          </AppText>
          {email !== null && (
            <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.5}>
              {email}
            </AppText>
          )}
        </Stack>
      </Row>
      <Card padding="list">
        <ListRow
          icon="account-edit-outline"
          title={t('common.name')}
          subtitle={displayName}
          onPress={() => navigation.navigate('EditName')}
        />
        <LanguageRow />
      </Card>

      <WorkspaceSwitcher />

      <SectionTitle title={t('profile.dataTitle')} />
      <StorageUsage />
      <Card padding="list">
        <ListRow
          icon="shield-lock-outline"
          title={t('profile.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DataExportRow />
        <ListRow
          destructive
          icon="delete-outline"
          title={t('profile.deletion.title')}
          onPress={openDeletion}
        />
      </Card>
      <SignOutButton />
    </>
  );
}
