import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormatters } from '../../i18n/useFormatters';
import { useSavedFigures } from './useSavedFigures';

/** Says when the figures were last live. */
export function SavedFiguresBanner() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { saved } = useSavedFigures();
  if (!saved) return null;

  const time = formatInstant(saved.updatedAt, 'dateTime');
  return <Banner tone="warning" icon="wifi-off" message={t('dashboard.savedFigures', { time })} />;
}
