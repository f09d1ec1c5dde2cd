import { splitSentences } from '@lanyard/domain/player/sentences';

/** One sentence, which is read and highlighted as a unit. */
export interface Segment {
  /** Names the text on screen that the sentence belongs to. */
  textId: string;
  sentenceIndex: number;
  text: string;
  language: string;
}

export interface Passage {
  segments: Segment[];
  /** The employer's recording of the segments, which is played in place of the phone's voice. */
  narrationKey?: string;
}

/** Everything that Listen reads on one screen, in order. */
export type Script = Passage[];

export function createSegments(textId: string, text: string, language: string): Segment[] {
  return splitSentences(text).map((sentence, sentenceIndex) => ({
    textId,
    sentenceIndex,
    text: sentence.trim(),
    language,
  }));
}
