import { getLanguage } from '@lanyard/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Toggle } from '../../components/Toggle';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useNarrator } from './listen/NarratorProvider';
import { usePlayer } from './PlayerContext';
import { useLanguageOptions } from './useLanguageOptions';

export function LanguageButton() {
  const { t } = useTranslation();
  const { nativeName } = getLanguage(usePlayer().language);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('player.language.button', { language: nativeName })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <Icon name="translate" size={18} />
          <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {nativeName}
          </AppText>
        </View>
      </Touchable>
      {isOpen && <LanguageAndSoundSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function LanguageAndSoundSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { language, setLanguage } = usePlayer();
  const options = useLanguageOptions();
  const narrator = useNarrator();
  const isAutomatic = useStore(narrator.store, (state) => state.isAutomatic);

  function selectLanguage(code: string): void {
    setLanguage(code);
    onClose();
  }

  return (
    <OptionSheet
      title={t('player.language.sheetTitle')}
      options={options}
      selectedValues={[language]}
      onSelect={selectLanguage}
      onClose={onClose}
      footer={
        <Toggle
          label={t('player.listen.stayOn')}
          value={isAutomatic}
          onChange={(isOn) => (isOn ? narrator.turnOn() : narrator.turnOff())}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '45%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
