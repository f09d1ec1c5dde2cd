import type { Site } from '@lanyard/domain/entities/site';
import { useTranslation } from 'react-i18next';
import { OptionSheet, toOptions } from '../../../components/OptionSheet';

interface SiteSheetProps {
  sites: Site[];
  onSelect: (siteId: string) => void;
  onClose: () => void;
}

/** Asks which site the next step applies to. */
export function SiteSheet({ sites, ...sheetProps }: SiteSheetProps) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('organisation.site.choose')}
      options={toOptions(sites)}
      selectedValues={[]}
    />
  );
}
