import * as ExpoSpeech from 'expo-speech';

import { createSystemSpeech } from './createSystemSpeech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(),
}));

function installVoices(languagesByIdentifier: Record<string, string>) {
  jest
    .mocked(ExpoSpeech.getAvailableVoicesAsync)
    .mockResolvedValue(
      Object.entries(languagesByIdentifier).map(
        ([identifier, language]) => ({ identifier, language }) as ExpoSpeech.Voice,
      ),
    );
}

it.each([
  ['en', 'karen'],
  ['fil', 'angelo'],
  ['yue', 'sinji'],
  ['zh-Hans', 'tingting'],
  ['zh-Hant', 'meijia'],
])('reads %s with the voice %s', async (language, expectedVoice) => {
  installVoices({
    'com.apple.eloquence.en-AU.Eddy': 'en-AU',
    samantha: 'en-US',
    karen: 'en-AU',
    satu: 'fi-FI',
    angelo: 'tl-PH',
    sinji: 'zh-HK',
    meijia: 'zh-TW',
    tingting: 'zh-CN',
  });

  await createSystemSpeech().speak('text', language);

  expect(jest.mocked(ExpoSpeech.speak).mock.lastCall?.[1]?.voice).toBe(expectedVoice);
});

it('refuses a language that has no voice', async () => {
  installVoices({ karen: 'en-AU' });

  await expect(createSystemSpeech().speak('text', 'ne')).rejects.toThrow('language "ne"');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

it('does not count a voice that sends the text over the network', async () => {
  installVoices({ 'vi-vn-x-gft-network': 'vi-VN' });

  expect(await createSystemSpeech().hasVoice('vi')).toBe(false);
});

it('says nothing when stopped while the voices are loading', async () => {
  installVoices({ karen: 'en-AU' });
  const speech = createSystemSpeech();

  const [outcome] = await Promise.all([speech.speak('text', 'en'), speech.stop()]);

  expect(outcome).toBe('stopped');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});
