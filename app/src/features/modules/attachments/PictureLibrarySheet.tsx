import { searchPictures } from '@lanyard/domain/pictures/pictureLibrary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PictureTile } from '../../../components/PictureTile';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';

const COLUMN_COUNT = 3;

interface PictureLibrarySheetProps {
  selectedId: string | null;
  onSelect: (pictureId: string) => void;
  onClose: () => void;
}

/** Mount it only while it is open. */
export function PictureLibrarySheet({ selectedId, onSelect, onClose }: PictureLibrarySheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <Sheet visible fullHeight scrollable={false} title={t('modules.media.library')} onClose={onClose}>
      <SearchField label={t('modules.media.searchPictures')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchPictures(query)}
        numColumns={COLUMN_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <AppText color="textMuted" align="center">
            {t('common.noResults')}
          </AppText>
        }
        renderItem={({ item: { id, label } }) => (
          <Touchable
            role="radio"
            aria-label={label}
            aria-checked={id === selectedId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
            style={[styles.cell, id === selectedId && styles.selected]}
          >
            <PictureTile pictureId={id} size={72} />
            <AppText variant="caption" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
});
