import { getPicture } from '@lanyard/domain/pictures/pictureLibrary';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { pictureSources } from './pictureSources';

export interface PictureProps {
  /** A null or unknown id shows the default picture. */
  pictureId: string | null;
  size: number;
  /** Omit when adjacent text says the same. */
  accessibilityLabel?: string;
}

export function Picture({ pictureId, size, accessibilityLabel }: PictureProps) {
  const { id } = getPicture(pictureId);
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibilityProps}>
      <Image
        source={pictureSources[id]}
        recyclingKey={id}
        contentFit="contain"
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
    </View>
  );
}
