import type { Speech, SpeechOutcome } from '@lanyard/app/src/services/speech/Speech';

/** An utterance lasts until the test calls `finishUtterance`, or until it is stopped. */
export class FakeSpeech implements Speech {
  voiceLanguages = ['en', 'vi', 'ar'];
  readonly utterances: { text: string; language: string }[] = [];
  private resolveUtterance: ((outcome: SpeechOutcome) => void) | undefined;

  get isSpeaking() {
    return this.resolveUtterance !== undefined;
  }

  finishUtterance(outcome: SpeechOutcome = 'done') {
    this.resolveUtterance?.(outcome);
    this.resolveUtterance = undefined;
  }

  hasVoice = async (language: string) => this.voiceLanguages.includes(language);

  speak = async (text: string, language: string) => {
    this.finishUtterance('stopped');
    if (!this.voiceLanguages.includes(language)) {
      throw new Error(`No voice is installed for language "${language}"`);
    }
    this.utterances.push({ text, language });
    return new Promise<SpeechOutcome>((resolve) => (this.resolveUtterance = resolve));
  };

  stop = async () => this.finishUtterance('stopped');
}
