import { getPicture, type PictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { tints } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

interface ChoiceCardProps {
  pictureId: PictureId;
  title: string;
  description: string;
  onPress: () => void;
}

export function ChoiceCard({ pictureId, title, description, onPress }: ChoiceCardProps) {
  const pictureSize = useIsShortScreen() ? 36 : 96;
  return (
    <Card padding="list" onPress={onPress} style={styles.card}>
      <View style={[styles.picture, { backgroundColor: tints[getPicture(pictureId).tint] }]}>
        <Picture pictureId={pictureId} size={pictureSize} />
      </View>
      <Row style={styles.text}>
        <Stack gap="none" fill>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText color="textMuted">{description}</AppText>
        </Stack>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: spacing.xs },
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.input,
  },
  text: { padding: spacing.sm },
});
