import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { useKeyboardVisible } from '../../components/useKeyboardVisible';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

function Tile({ pictureId, size }: { pictureId: PictureId; size: number }) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Picture pictureId={pictureId} size={size * 0.7} />
    </View>
  );
}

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
          <Tile pictureId="safety-vest" size={72} />
          <Tile pictureId={pictureId} size={116} />
          <Tile pictureId="goggles" size={72} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6, paddingBottom: spacing.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
