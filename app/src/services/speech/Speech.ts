export type SpeechOutcome = 'done' | 'stopped';

/** The phone's text-to-speech. `language` is a BCP 47 tag such as `vi`, `fil` or `zh-Hant`. */
export interface Speech {
  hasVoice(language: string): Promise<boolean>;
  /**
   * Stops any current speech, then reads `text`, also with the silent switch on. Rejects when the
   * engine fails or there is no voice for `language`; it never uses another language's voice.
   */
  speak(text: string, language: string): Promise<SpeechOutcome>;
  stop(): Promise<void>;
}
