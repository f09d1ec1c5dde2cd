import { Image } from 'expo-image';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

const PRODUCT_NAME = 'Lanyard';

export function Logo({ size = 44, showName = true }: { size?: number; showName?: boolean }) {
  return (
    <Row accessible role="img" aria-label={PRODUCT_NAME}>
      <View aria-hidden>
        <Image
          source={require('../../assets/logo.svg')}
          accessibilityLabel=""
          style={{ width: size, height: size }}
        />
      </View>
      {showName && (
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.6, lineHeight: size * 0.8 }}
        >
          {PRODUCT_NAME}
        </AppText>
      )}
    </Row>
  );
}
