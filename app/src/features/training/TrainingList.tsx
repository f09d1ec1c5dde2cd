import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ExpandableList } from '../../components/ExpandableList';
import { SectionTitle } from '../../components/SectionTitle';
import type { MyTraining, TrainingItem } from '../../sync/training/myTraining';
import { TrainingCard } from './TrainingCard';

/** Completed modules accumulate for years, and must not slow the start. */
const COMPLETED_PAGE_SIZE = 5;

/** The cards that fill a screen. The rest render in the background after the first frame. */
const FIRST_FRAME_CARD_COUNT = 3;

/** Memoised, because the screen also renders on every change of the outbox, and would delay its sender. */
export const TrainingList = memo(function TrainingList({ training }: { training: MyTraining }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const isFirstFrame = useDeferredValue(false, true);
  const { sites, nextItem } = training;
  const items = isFirstFrame ? training.items.slice(0, FIRST_FRAME_CARD_COUNT) : training.items;
  const openItems = items.filter((item) => item.status !== 'verified');
  const verifiedItems = items.filter((item) => item.status === 'verified');

  function renderCard(item: TrainingItem) {
    const siteNames = sites.filter(({ site }) => item.siteIds.includes(site.id)).map(({ site }) => site.name);
    return (
      <TrainingCard
        key={item.moduleId}
        item={item}
        isNext={item === nextItem}
        siteNames={sites.length > 1 ? siteNames.join(' · ') : undefined}
      />
    );
  }

  if (items.length === 0 && sites.length === 0) {
    return (
      <EmptyState
        pictureId="crane"
        title={t('training.empty.title')}
        message={t('training.empty.message')}
        action={{
          label: t('training.empty.action'),
          icon: 'qrcode-scan',
          onPress: () => navigation.navigate('WorkerTabs', { screen: 'Scan' }),
        }}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        pictureId="clipboard"
        title={t('training.empty.noTrainingTitle')}
        message={t('training.empty.noTrainingMessage')}
      />
    );
  }
  return (
    <>
      {openItems.map(renderCard)}
      {verifiedItems.length > 0 && <SectionTitle title={t('training.completedSection')} />}
      <ExpandableList items={verifiedItems} pageSize={COMPLETED_PAGE_SIZE} renderItem={renderCard} />
    </>
  );
});
