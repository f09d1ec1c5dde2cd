import { getSignaturePath, type SignatureContent } from '@lanyard/domain/entities/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';

const STROKE_WIDTH = 3;

interface SignatureImageProps {
  content: SignatureContent;
  signerName: string;
  height?: number;
}

/** Shows a drawn signature scaled to fit, or a typed name. */
export function SignatureImage({ content, signerName, height = 132 }: SignatureImageProps) {
  const { t } = useTranslation();
  const label = t('records.signatureOf', { name: content.type === 'typed' ? content.name : signerName });

  return (
    <View accessible role="img" aria-label={label} style={[styles.container, { minHeight: height }]}>
      {content.type === 'typed' ? (
        <AppText variant="title" color="secondary" align="center">
          {content.name}
        </AppText>
      ) : (
        <Svg width="100%" height={height} viewBox={`0 0 ${content.width} ${content.height}`}>
          <Path
            d={getSignaturePath(content)}
            fill="none"
            stroke={colors.secondary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
