import { getTextDirection } from '@lanyard/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DirectionProvider } from '../../../components/DirectionProvider';
import { Stack } from '../../../components/Stack';
import { ListenButton } from './ListenButton';
import { ListenNotice } from './ListenNotice';
import type { Script } from './script';
import { SpokenText } from './SpokenText';

export const HEADING_TEXT_ID = 'heading';

/** Above this scale the button moves over the heading, because words would break beside it. */
const MAX_ROW_FONT_SCALE = 1.3;

interface SpokenHeadingProps {
  text: string;
  language: string;
  script: Script;
  /** Rendered under the heading, beside the button. */
  children?: ReactNode;
}

/** A screen's heading with its Listen button. */
export function SpokenHeading({ text, language, script, children }: SpokenHeadingProps) {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <>
      <DirectionProvider direction={getTextDirection(language)}>
        <Stack align="flex-start" style={isStacked ? styles.stacked : styles.row}>
          <Stack fill={!isStacked} gap="xs" justify="center" style={styles.text}>
            <SpokenText
              role="heading"
              variant="title"
              textId={HEADING_TEXT_ID}
              text={text}
              language={language}
            />
            {children}
          </Stack>
          <ListenButton script={script} />
        </Stack>
      </DirectionProvider>
      <ListenNotice />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse' },
  text: { alignSelf: 'stretch' },
});
