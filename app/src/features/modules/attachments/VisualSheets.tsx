import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { PictureLibrarySheet } from './PictureLibrarySheet';
import { useVisualPicker, type VisualPickerOptions } from './useVisualPicker';

export type VisualSheetName = 'sources' | 'library';

interface VisualSheetsProps extends VisualPickerOptions {
  openSheet: VisualSheetName | null;
  onOpenSheet: (name: VisualSheetName | null) => void;
}

/** The sheets that set a step's or an option's photo, video or picture. */
export function VisualSheets({ openSheet, onOpenSheet, ...pickerOptions }: VisualSheetsProps) {
  const { t } = useTranslation();
  const { takePhoto, chooseFile, selectPicture, removeVisual } = useVisualPicker(pickerOptions);
  const { visual, allowsVideo } = pickerOptions;
  const closeSheet = () => onOpenSheet(null);
  const closeAndRun = (action: () => void) => () => {
    closeSheet();
    action();
  };

  if (openSheet === 'library') {
    return (
      <PictureLibrarySheet
        selectedId={visual.media ? null : visual.pictureId}
        onSelect={selectPicture}
        onClose={closeSheet}
      />
    );
  }
  return (
    <Sheet
      visible={openSheet === 'sources'}
      title={t(allowsVideo ? 'modules.media.photoOrVideo' : 'modules.media.picture')}
      onClose={closeSheet}
    >
      <View>
        <ListRow
          icon="camera-outline"
          title={t('modules.media.takePhoto')}
          onPress={closeAndRun(takePhoto)}
        />
        <ListRow
          icon="image-multiple-outline"
          title={t(allowsVideo ? 'modules.media.choosePhotoOrVideo' : 'modules.media.choosePhoto')}
          onPress={closeAndRun(chooseFile)}
        />
        <ListRow
          icon="shape-outline"
          title={t('modules.media.library')}
          onPress={() => onOpenSheet('library')}
        />
        {Boolean(visual.media ?? visual.pictureId) && (
          <ListRow
            destructive
            icon="trash-can-outline"
            title={t(`modules.media.remove.${visual.media?.type ?? 'picture'}`)}
            onPress={closeAndRun(removeVisual)}
          />
        )}
      </View>
    </Sheet>
  );
}
