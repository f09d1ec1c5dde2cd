import type { PassportShare } from '@lanyard/domain/entities/passportShare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QrCode } from '../../../components/QrCode';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { useSession } from '../../../session/SessionContext';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { RevokeLinkDialog } from './RevokeLinkDialog';
import { usePassportLink } from './usePassportLink';

const MAX_QR_CODE_SIZE = 320;
/** The screen's padding, the card's padding and two quiet zones, on both sides. */
const QR_CODE_MARGIN = 2 * (spacing.screen + spacing.lg + spacing.md + spacing.sm);

function LinkCard({ share, link }: { share: PassportShare; link: string }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { profile } = useSession();
  const size = Math.min(useWindowDimensions().width - QR_CODE_MARGIN, MAX_QR_CODE_SIZE);

  return (
    <Stack gap="lg" style={styles.card}>
      <Stack style={styles.quietZone}>
        <QrCode value={link} size={size} accessibilityLabel={t('passport.link.qrLabel')} />
      </Stack>
      <Stack gap="none">
        <AppText variant="heading" color="textInverse" align="center">
          {profile.displayName}
        </AppText>
        <AppText color="onSecondaryAccent" align="center">
          {t('passport.share.count', { count: share.completionIds.length })}
        </AppText>
        <AppText color="onSecondaryMuted" align="center">
          {t('passport.link.worksUntil', { date: formatInstant(share.expiresAt, 'long') })}
        </AppText>
      </Stack>
    </Stack>
  );
}

export function PassportLinkScreen({ navigation, route }: RootScreenProps<'PassportLink'>) {
  const { t } = useTranslation();
  const { share } = route.params;
  const { link, isActive, copyLink, sendLink } = usePassportLink(share);
  const [isRevoking, setIsRevoking] = useState(false);
  const goBack = () => navigation.goBack();

  if (!isActive && !isRevoking) {
    return (
      <Screen onBack={goBack}>
        <EmptyState
          pictureId="link"
          title={t('passport.link.inactiveTitle')}
          message={t('passport.link.inactiveMessage')}
          action={{
            label: t('passport.links.new'),
            icon: 'plus',
            onPress: () => navigation.replace('SharePassport'),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <Row gap="sm">
      <IconButton
        icon="content-copy"
        variant="outlined"
        accessibilityLabel={t('passport.link.copy')}
        onPress={copyLink}
      />
      <Button label={t('passport.link.send')} icon="share-variant" onPress={sendLink} style={styles.send} />
    </Row>
  );

  return (
    <Screen title={t('passport.link.title')} onBack={goBack} footer={footer}>
      <LinkCard share={share} link={link} />
      <AppText color="textMuted" align="center">
        {t('passport.link.hint')}
      </AppText>
      <Button
        variant="dangerText"
        icon="link-variant-off"
        label={t('passport.link.revoke')}
        onPress={() => setIsRevoking(true)}
      />
      {isRevoking && (
        <RevokeLinkDialog shareId={share.id} onRevoked={goBack} onClose={() => setIsRevoking(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.media, backgroundColor: colors.secondary },
  quietZone: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  send: { flex: 1 },
});
