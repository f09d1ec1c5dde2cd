import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

const CORNERS_PATH =
  'M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76';

interface ViewfinderProps {
  hasPermission: boolean;
  isChecking: boolean;
  onScan: (text: string) => void;
}

export function Viewfinder({ hasPermission, isChecking, onScan }: ViewfinderProps) {
  const { t } = useTranslation();
  const { ScannerView } = useServices().scanner;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  // The tab stays mounted, and the torch must not light by itself on the next visit.
  useFocusEffect(useCallback(() => () => setIsTorchOn(false), []));

  if (hasFailed) {
    return (
      <EmptyState
        compact
        pictureId="camera"
        title={t('scan.camera.failedTitle')}
        message={t('scan.camera.failedMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      {hasPermission && isFocused && (
        <ScannerView
          isTorchOn={isTorchOn}
          onScan={onScan}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.primary} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.controls}>
        <View aria-live="polite" style={styles.hint}>
          <AppText variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.3}>
            {isChecking ? t('scan.camera.checking') : t('scan.camera.hint')}
          </AppText>
        </View>
        <IconButton
          variant="surface"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          accessibilityLabel={isTorchOn ? t('scan.camera.torchOff') : t('scan.camera.torchOn')}
          disabled={!hasPermission}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 170,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.media,
    backgroundColor: colors.secondaryDark,
  },
  corners: { position: 'absolute', top: spacing.xl, bottom: 72, start: '16%', end: '16%' },
  controls: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  hint: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.secondary,
  },
});
