import { setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { selectVoice } from './selectVoice';
import type { Speech, SpeechOutcome } from './Speech';

export function createSystemSpeech(): Speech {
  let activeController: AbortController | undefined;
  const voicesByLanguage = new Map<string, ExpoSpeech.Voice | undefined>();

  /** Listing every voice for each sentence would delay it. A missing voice may be installed later. */
  async function findVoice(language: string) {
    const voice =
      voicesByLanguage.get(language) ?? selectVoice(await ExpoSpeech.getAvailableVoicesAsync(), language);
    voicesByLanguage.set(language, voice);
    return voice;
  }

  async function stop() {
    activeController?.abort();
    await ExpoSpeech.stop();
  }

  return {
    hasVoice: async (language) => (await findVoice(language)) !== undefined,
    stop,
    async speak(text, language) {
      const stopping = stop();
      activeController = new AbortController();
      const { signal } = activeController;

      const [voice] = await Promise.all([
        findVoice(language),
        // The synthesiser uses the app's audio session, which iOS mutes by default.
        setAudioModeAsync({ playsInSilentMode: true }),
        stopping,
      ]);
      if (signal.aborted) return 'stopped';
      if (!voice) throw new Error(`No voice is installed for language "${language}"`);
      return speakWithVoice(text, voice, signal);
    },
  };
}

function speakWithVoice(text: string, voice: ExpoSpeech.Voice, signal: AbortSignal) {
  return new Promise<SpeechOutcome>((resolve, reject) => {
    // The outcome of a stop must not depend on which callback the engine chooses for it.
    signal.addEventListener('abort', () => resolve('stopped'));
    ExpoSpeech.speak(text, {
      // Given only `language`, both platforms can fall back to the phone's default language.
      voice: voice.identifier,
      language: voice.language,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject,
    });
  });
}
