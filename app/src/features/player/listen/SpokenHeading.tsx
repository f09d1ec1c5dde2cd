import { getTextDirection } from '@lanyard/domain/languages';
import type { ReactNode } from 'react';
import { DirectionProvider } from '../../../components/DirectionProvider';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { ListenButton } from './ListenButton';
import { ListenNotice } from './ListenNotice';
import type { Script } from './script';
import { SpokenText } from './SpokenText';

export const HEADING_TEXT_ID = 'heading';

/** Beside the button, a larger scale breaks words on a 320 pt screen. */
const MAX_HEADING_FONT_SCALE = 1.3;

interface SpokenHeadingProps {
  text: string;
  language: string;
  script: Script;
  /** Rendered under the heading, beside the button. */
  children?: ReactNode;
}

/** A screen's heading with its Listen button. */
export function SpokenHeading({ text, language, script, children }: SpokenHeadingProps) {
  return (
    <>
      <DirectionProvider direction={getTextDirection(language)}>
        <Row align="flex-start">
          <Stack fill gap="xs" justify="center" style={{ alignSelf: 'stretch' }}>
            <SpokenText
              role="heading"
              variant="title"
              textId={HEADING_TEXT_ID}
              text={text}
              language={language}
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            />
            {children}
          </Stack>
          <ListenButton script={script} />
        </Row>
      </DirectionProvider>
      <ListenNotice />
    </>
  );
}
