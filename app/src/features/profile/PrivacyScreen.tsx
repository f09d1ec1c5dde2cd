import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { RETENTION_YEARS } from '@lanyard/domain/records/retention';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useOpenPrivacyNotice } from './useOpenPrivacyNotice';

const TOPICS = [
  { key: 'collected', pictureId: 'clipboard' },
  { key: 'access', pictureId: 'eye' },
  { key: 'storage', pictureId: 'padlock' },
  { key: 'retention', pictureId: 'calendar' },
] as const satisfies { key: string; pictureId: PictureId }[];

/** A summary in the worker's language that opens offline. The full notice is a public page. */
export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const openNotice = useOpenPrivacyNotice();

  return (
    <Screen
      title={t('profile.privacy.title')}
      onBack={() => navigation.goBack()}
      footer={<Button label={t('profile.privacy.readFull')} icon="open-in-new" onPress={openNotice} />}
    >
      {TOPICS.map(({ key, pictureId }) => (
        <Card key={key} gap="sm">
          <Row>
            <PictureTile pictureId={pictureId} size={44} />
            <AppText role="heading" aria-level={2} variant="cardTitle">
              {t(`profile.privacy.${key}Title`)}
            </AppText>
          </Row>
          <AppText color="textSecondary">{t(`profile.privacy.${key}`, { years: RETENTION_YEARS })}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
