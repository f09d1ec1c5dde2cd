import { MAX_SHARED_RECORD_COUNT, SHARE_LIFETIME_DAYS } from '@lanyard/domain/entities/passportShare';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { QueryContent } from '../../../data/QueryContent';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useIsOnline } from '../../../data/useIsOnline';
import type { RootScreenProps } from '../../../navigation/types';
import { usePassport } from '../usePassport';
import { RecordPicker } from './RecordPicker';
import { ShareList } from './ShareList';
import { useActiveShares } from './useActiveShares';
import { useShareForm } from './useShareForm';

function ShareTerms() {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow icon="eye-outline" label={t('passport.share.shown')} />
      <DetailRow icon="eye-off-outline" label={t('passport.share.hidden')} />
      <DetailRow
        icon="calendar-clock-outline"
        label={t('passport.share.lifetime', { days: SHARE_LIFETIME_DAYS })}
      />
    </Card>
  );
}

/** Offline it offers only the existing links, because the server makes each token. */
export function SharePassportScreen({ navigation }: RootScreenProps<'SharePassport'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('passport');
  const isOnline = useIsOnline();
  const result = usePassport();
  const activeShares = useActiveShares().data ?? [];
  const form = useShareForm(result.data?.currentEntries ?? [], (share) =>
    navigation.replace('PassportLink', { share }),
  );

  const footer = (
    <>
      {form.isOverLimit && (
        <Banner tone="warning" message={t('passport.share.tooMany', { max: MAX_SHARED_RECORD_COUNT })} />
      )}
      {form.error && <Banner tone="danger" message={getErrorMessage(form.error)} />}
      <Button
        label={t('passport.share.create')}
        icon="qrcode"
        disabled={!form.isValid || !isOnline}
        loading={form.isPending}
        onPress={form.createShare}
      />
    </>
  );

  return (
    <Screen title={t('passport.share.title')} onBack={() => navigation.goBack()} footer={footer}>
      {isOnline ? (
        <>
          <QueryContent result={result}>
            {(passport) => <RecordPicker passport={passport} form={form} />}
          </QueryContent>
          <ShareTerms />
        </>
      ) : (
        <Banner tone="warning" icon="cloud-off-outline" message={t('passport.share.offline')} />
      )}
      {activeShares.length > 0 && (
        <>
          <SectionTitle title={t('passport.links.title')} />
          <ShareList shares={activeShares} />
        </>
      )}
    </Screen>
  );
}
