import { getLocalisedText, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PictureTile } from '../../../components/PictureTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { usePlayer } from '../PlayerContext';

interface ModuleCardProps {
  module: Pick<ModuleVersion, 'title' | 'pictureId' | 'sourceLanguage'>;
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ModuleCard({ module, detail, trailing, children }: ModuleCardProps) {
  const { language } = usePlayer();
  return (
    <Card>
      <Row wrap>
        <PictureTile pictureId={module.pictureId} />
        <Stack gap="none" align="flex-start" style={styles.text}>
          <AppText variant="cardTitle" maxFontSizeMultiplier={1.5}>
            {getLocalisedText(module.title, language, module.sourceLanguage)}
          </AppText>
          {detail ? (
            <AppText color="textMuted" maxFontSizeMultiplier={1.5}>
              {detail}
            </AppText>
          ) : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
