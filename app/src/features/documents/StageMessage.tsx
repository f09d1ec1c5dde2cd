import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState';

/** Below this height, a full-size picture would push the text behind the two buttons. */
const MIN_FULL_SIZE_HEIGHT = 740;

export function StageMessage(props: { pictureId: PictureId; title: string; message: string }) {
  const { height, fontScale } = useWindowDimensions();
  return <EmptyState {...props} compact={height / fontScale < MIN_FULL_SIZE_HEIGHT} />;
}
