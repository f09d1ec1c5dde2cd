import { getTextDirection } from '@lanyard/domain/languages';
import { splitSentences } from '@lanyard/domain/player/sentences';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useStore } from 'zustand';
import { colors, type ColorName } from '../../../theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../../../theme/typography';
import { useNarrator } from './NarratorProvider';

interface SpokenTextProps extends Pick<TextProps, 'role' | 'style'> {
  /** The `textId` of this text's segments. */
  textId: string;
  text: string;
  language: string;
  variant: TextVariant;
  color?: ColorName;
}

/** Returns the index of the sentence of `textId` that is being read, or null. */
export function useSpokenSentenceIndex(textId: string): number | null {
  return useStore(useNarrator().store, ({ activeSegment }) =>
    activeSegment?.textId === textId ? activeSegment.sentenceIndex : null,
  );
}

/** Highlights the sentence that is being read. `AppText` cannot choose a font for nested text. */
export function SpokenText({
  textId,
  text,
  language,
  variant,
  color = 'text',
  style,
  ...textProps
}: SpokenTextProps) {
  const activeIndex = useSpokenSentenceIndex(textId);
  const direction = getTextDirection(language);

  function renderSentence(sentence: string, index: number) {
    if (index !== activeIndex) return sentence;
    const words = sentence.trimEnd();
    return [
      <Text key="highlight" testID="spoken-sentence" style={styles.highlight}>
        {words}
      </Text>,
      sentence.slice(words.length),
    ];
  }

  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        styles.text,
        getTextStyle(variant, text),
        { color: colors[color], direction, writingDirection: direction },
        style,
      ]}
    >
      {activeIndex === null ? text : splitSentences(text).flatMap(renderSentence)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  highlight: { color: colors.text, backgroundColor: colors.primarySoft, borderRadius: 6 },
});
