import type { Option } from '@lanyard/domain/entities/moduleVersion';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors } from '../../../theme/colors';
import { playHaptic } from '../../../theme/haptics';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { useNarrator } from '../listen/NarratorProvider';
import { createSegments } from '../listen/script';
import { useSpokenSentenceIndex } from '../listen/SpokenText';
import { usePlayer } from '../PlayerContext';
import { OptionPicture, TILE_PICTURE_SIZE } from './OptionPicture';

/** A `narrowTile` has its Listen button above the picture, which leaves its whole width to the text. */
export type OptionLayout = 'tile' | 'narrowTile' | 'row';

const SMALL_PICTURE_SIZE = 60;

interface OptionCardProps {
  option: Option;
  layout: OptionLayout;
  isSelected: boolean;
  onSelect: () => void;
}

export function getOptionTextId(option: Option): string {
  return `option:${option.id}`;
}

export function OptionCard({ option, layout, isSelected, onSelect }: OptionCardProps) {
  const { t } = useTranslation();
  const { language, getText } = usePlayer();
  const narrator = useNarrator();
  const textId = getOptionTextId(option);
  const isSpoken = useSpokenSentenceIndex(textId) !== null;
  const text = getText(option.text);
  const isShortScreen = useIsShortScreen();
  const isRow = layout === 'row';

  return (
    <View style={!isRow && styles.cell}>
      <Touchable
        role="radio"
        aria-label={text}
        aria-checked={isSelected}
        accessibilityLanguage={language}
        onPress={() => {
          playHaptic('selection');
          onSelect();
        }}
        style={[
          styles.card,
          isRow ? styles.row : styles.tile,
          isShortScreen && styles.short,
          isSelected && styles.selected,
          isSpoken && styles.spoken,
        ]}
      >
        <View style={!isRow && styles.tileRadio}>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={26}
            color={isSelected ? 'primaryText' : 'controlBorder'}
          />
        </View>
        <View style={styles.content}>
          <View style={isRow ? styles.rowPicture : styles.tilePicture}>
            <OptionPicture
              option={option}
              size={isRow || isShortScreen ? SMALL_PICTURE_SIZE : TILE_PICTURE_SIZE}
            />
          </View>
          <AppText
            variant="cardTitle"
            language={language}
            style={layout === 'tile' && styles.textBesideButton}
          >
            {text}
          </AppText>
        </View>
      </Touchable>
      <View style={[styles.listenButton, listenButtonPositions[layout]]}>
        <IconButton
          icon="volume-high"
          color="secondary"
          accessibilityLabel={t('player.listen.option', { text })}
          onPress={() => void narrator.read([{ segments: createSegments(textId, text, language) }])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '48%' },
  card: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingEnd: sizes.touchTarget,
  },
  tile: { paddingTop: 36 },
  short: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  spoken: { borderColor: colors.secondary, backgroundColor: colors.infoSoft },
  content: { flexGrow: 1, flexShrink: 1 },
  tileRadio: { position: 'absolute', top: spacing.sm, end: spacing.sm },
  tilePicture: { flexGrow: 1, alignItems: 'center', paddingBottom: spacing.sm },
  rowPicture: { alignItems: 'flex-start' },
  textBesideButton: { marginEnd: spacing.xxl - spacing.xs },
  listenButton: { position: 'absolute', justifyContent: 'center' },
});

const listenButtonPositions = StyleSheet.create({
  tile: { end: 0, bottom: 2 },
  narrowTile: { start: 0, top: 0 },
  row: { end: spacing.xs, top: 0, bottom: 0 },
});
