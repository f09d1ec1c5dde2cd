import { summariseVerification, type Verification } from '@lanyard/domain/passport/verification';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { DetailRow } from '../../../components/DetailRow';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { QueryContent } from '../../../data/QueryContent';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { IssuerCard } from './IssuerCard';
import { useVerification } from './useVerification';
import { VerdictScreen } from './VerdictScreen';

function VerificationDetails({ verification }: { verification: Verification }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { issuers, unverifiedCount, hasProfileNameChanged, expiresAt } = verification;
  const { hasSeveralNames, selfIssuedCount } = summariseVerification(verification);

  return (
    <>
      {unverifiedCount > 0 && (
        <Banner tone="danger" message={t('passport.verify.unverified', { count: unverifiedCount })} />
      )}
      {hasSeveralNames && <Banner tone="warning" message={t('passport.verify.severalNames')} />}
      {hasProfileNameChanged && <Banner tone="warning" message={t('passport.verify.nameChanged')} />}
      {issuers.map((issuer, index) => (
        <IssuerCard key={index} issuer={issuer} />
      ))}
      <DetailRow icon="card-account-details-outline" label={t('passport.verify.photoId')} />
      <DetailRow
        icon="shield-lock-outline"
        label={t('passport.verify.integrity', { date: formatInstant(expiresAt, 'long') })}
      />
      <DetailRow icon="information-outline" label={t('passport.verify.issuerNote')} />
      {selfIssuedCount > 0 && (
        <DetailRow icon="account-alert-outline" label={t('passport.verify.selfIssuedNote')} />
      )}
    </>
  );
}

export function VerifyPassportScreen({ navigation, route }: RootScreenProps<'VerifyPassport'>) {
  const { t } = useTranslation();
  const result = useVerification(route.params.token);
  const verification = result.data?.verification;
  const close = () => navigation.goBack();

  if (verification) {
    return (
      <VerdictScreen verification={verification} onClose={close}>
        <VerificationDetails verification={verification} />
      </VerdictScreen>
    );
  }
  return (
    <Screen title={t('passport.verify.title')} onClose={close}>
      <QueryContent result={result}>
        {() => (
          <EmptyState
            pictureId="no-entry"
            title={t('passport.verify.inactiveTitle')}
            message={t('passport.verify.inactiveMessage')}
            action={{ label: t('common.done'), onPress: close }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
