import { createSystemSpeech } from '@lanyard/app/src/services/speech/createSystemSpeech';
import { selectVoice } from '@lanyard/app/src/services/speech/selectVoice';
import type { Speech } from '@lanyard/app/src/services/speech/Speech';

const MS_PER_CHARACTER = 50;
/** Other languages have no voice, so that the app's message for that case can be seen. */
const SILENT_VOICES = ['ar', 'en', 'es', 'hi', 'ko', 'pt', 'vi', 'zh'].map((language) => ({
  identifier: language,
  language,
}));

/** Uses the browser's voices. A browser with none waits silently for the time that reading takes. */
export function createFakeSpeech(): Speech {
  const systemSpeech = createSystemSpeech();
  const silentSpeech = createSilentSpeech();
  const getSpeech = () => (speechSynthesis.getVoices().length > 0 ? systemSpeech : silentSpeech);
  // The first call makes the browser load its voices.
  getSpeech();

  return {
    hasVoice: (language) => getSpeech().hasVoice(language),
    speak: (text, language) => getSpeech().speak(text, language),
    async stop() {
      await Promise.all([systemSpeech.stop(), silentSpeech.stop()]);
    },
  };
}

function createSilentSpeech(): Speech {
  let stopUtterance: (() => void) | undefined;
  return {
    hasVoice: async (language) => selectVoice(SILENT_VOICES, language) !== undefined,
    stop: async () => stopUtterance?.(),
    async speak(text, language) {
      stopUtterance?.();
      if (!selectVoice(SILENT_VOICES, language)) {
        throw new Error(`No voice is installed for language "${language}"`);
      }
      return new Promise((resolve) => {
        stopUtterance = () => resolve('stopped');
        setTimeout(() => resolve('done'), text.length * MS_PER_CHARACTER);
      });
    },
  };
}
