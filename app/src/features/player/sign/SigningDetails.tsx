import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useNow } from '../../../data/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import type { useSigningLocation } from './useSigningLocation';

/** What is recorded with the signature: the time, and the location if the worker agrees. */
export function SigningDetails({ location }: { location: ReturnType<typeof useSigningLocation> }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const now = useNow();
  const { status } = location;

  return (
    <Stack gap="xs">
      <Row>
        <Icon name="clock-outline" size={20} color="textMuted" />
        <AppText color="textMuted">{formatInstant(now, 'dateTime')}</AppText>
      </Row>
      <Row style={styles.location}>
        <Icon
          name={status === 'denied' ? 'map-marker-off-outline' : 'map-marker-outline'}
          size={20}
          color="textMuted"
        />
        <Stack fill>
          <AppText color="textMuted">{t(`player.location.${status}`)}</AppText>
        </Stack>
        {status === 'included' && (
          <IconButton
            icon="close"
            color="textMuted"
            accessibilityLabel={t('player.location.remove')}
            onPress={location.exclude}
          />
        )}
      </Row>
      {status === 'optional' && (
        <Button
          variant="text"
          icon="map-marker-plus-outline"
          label={t('player.location.add')}
          onPress={location.include}
          style={styles.addButton}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  location: { minHeight: 48 },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0, gap: 10 },
});
