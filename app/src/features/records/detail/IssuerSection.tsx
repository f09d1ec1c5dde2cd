import type { Completion } from '@lanyard/domain/entities/completion';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { SectionTitle } from '../../../components/SectionTitle';

export function IssuerSection({ completion }: { completion: Completion }) {
  const { t } = useTranslation();
  const { organisationName, abn, siteName, crewName, jobRoleName } = completion;

  return (
    <>
      <SectionTitle title={t('records.detail.issuer')} />
      <Card>
        <DetailRow label={t('records.detail.organisation')} value={organisationName} />
        <DetailRow
          label={t('records.detail.abn')}
          value={abn === null ? t('records.detail.noAbn') : formatAbn(abn)}
        />
        <DetailRow label={t('records.detail.site')} value={siteName ?? t('common.none')} />
        {crewName !== null && <DetailRow label={t('records.detail.crew')} value={crewName} />}
        {jobRoleName !== null && <DetailRow label={t('records.detail.jobRole')} value={jobRoleName} />}
        {completion.isSelfIssued && <Banner tone="warning" message={t('records.detail.selfIssued')} />}
      </Card>
    </>
  );
}
