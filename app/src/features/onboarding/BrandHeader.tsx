import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/Logo';
import { PictureTile } from '../../components/PictureTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useKeyboardVisible } from '../../components/useKeyboardVisible';
import { spacing } from '../../theme/spacing';

/** The pictures are hidden with the keyboard open and on a short screen, so that the form stays in view. */
export function BrandHeader({
  pictureId = 'worker',
  trailing,
}: {
  pictureId?: PictureId;
  trailing?: ReactNode;
}) {
  const isKeyboardVisible = useKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  return (
    <Stack gap="lg">
      <Row justify="space-between" wrap>
        <Logo />
        {trailing}
      </Row>
      {!isKeyboardVisible && !isShortScreen && (
        <Row aria-hidden align="flex-end" justify="center" style={styles.tiles}>
          <PictureTile plain pictureId="safety-vest" size={72} />
          <PictureTile plain pictureId={pictureId} size={116} />
          <PictureTile plain pictureId="goggles" size={72} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tiles: { gap: 6, paddingBottom: spacing.md } });
