import { getLanguage } from '@lanyard/domain/languages';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useNarrator } from './NarratorProvider';

/** Says why Listen is silent. */
export function ListenNotice() {
  const { t } = useTranslation();
  const narrator = useNarrator();
  const failure = useStore(narrator.store, (state) => state.failure);
  if (!failure) return null;
  const message =
    failure.type === 'noVoice'
      ? t('player.listen.noVoice', { language: getLanguage(failure.language).nativeName })
      : t('player.listen.failed');
  return (
    <Banner
      tone="warning"
      icon="volume-off"
      message={message}
      action={{ label: t('common.ok'), onPress: () => narrator.turnOff() }}
    />
  );
}
