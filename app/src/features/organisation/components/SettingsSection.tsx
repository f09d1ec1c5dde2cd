import { getLanguage } from '@lanyard/domain/languages';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useOrganisation } from '../../../data/organisationQueries';

export function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation().data;
  const abnLabel = organisation?.abn
    ? t('organisation.settings.abn', { abn: formatAbn(organisation.abn) })
    : t('organisation.settings.noAbn');

  return (
    <>
      <SectionTitle title={t('organisation.settings.title')} />
      <Card padding="list">
        <ListRow
          icon="office-building-outline"
          title={t('organisation.settings.details')}
          subtitle={organisation && `${abnLabel} · ${getLanguage(organisation.defaultLanguage).englishName}`}
          onPress={() => navigation.navigate('EditOrganisation')}
        />
        <ListRow
          icon="key-outline"
          title={t('organisation.settings.sso')}
          subtitle={t('organisation.settings.ssoHint')}
          onPress={() => navigation.navigate('SsoSettings')}
        />
        <ListRow
          icon="history"
          title={t('organisation.settings.auditLog')}
          subtitle={t('organisation.settings.auditLogHint')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </Card>
    </>
  );
}
