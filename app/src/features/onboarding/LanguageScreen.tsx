import { getLanguage, LANGUAGES, type Language } from '@lanyard/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeaderScreen } from '../../components/HeaderScreen';
import { Touchable } from '../../components/Touchable';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { LanguageSheet } from '../../i18n/LanguageSheet';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { BrandHeader } from './BrandHeader';

const COMMON_LANGUAGES = LANGUAGES.slice(0, 6);
/** Times the font scale. Large text therefore gets one column. */
const MIN_TILE_WIDTH = 120;

interface LanguageScreenProps {
  language: string;
  onChange: (language: string) => void;
  onContinue: () => void;
}

interface LanguageTileProps {
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

function LanguageTile({ language, isSelected, onPress }: LanguageTileProps) {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${language.nativeName}, ${language.englishName}`}
      onPress={onPress}
      style={[styles.tile, { minWidth }, isSelected && styles.selectedTile]}
    >
      <AppText variant="cardTitle" language={language.code}>
        {language.nativeName}
      </AppText>
      <AppText variant="caption" color="textSecondary" language="en">
        {language.englishName}
      </AppText>
    </Touchable>
  );
}

export function LanguageScreen({ language, onChange, onContinue }: LanguageScreenProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isShortScreen = useIsShortScreen();
  const isCommon = COMMON_LANGUAGES.some(({ code }) => code === language);
  const languages = isCommon ? COMMON_LANGUAGES : [getLanguage(language), ...COMMON_LANGUAGES.slice(0, -1)];

  return (
    <HeaderScreen
      headerContent={<BrandHeader />}
      footer={<Button label={t('common.continue')} icon="arrow-right" onPress={onContinue} />}
    >
      <AppText role="heading" variant={isShortScreen ? 'heading' : 'title'}>
        {t('onboarding.languageTitle')}
      </AppText>
      <View role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
        {languages.map((item) => (
          <LanguageTile
            key={item.code}
            language={item}
            isSelected={item.code === language}
            onPress={() => onChange(item.code)}
          />
        ))}
      </View>
      <Button
        variant="text"
        icon="magnify"
        iconPosition="start"
        label={t('onboarding.moreLanguages')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet language={language} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </HeaderScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'flex-start',
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
});
