import type { TestServices } from '@lanyard/dev/testing/app/createTestServices';
import { buildSteps } from '@lanyard/domain/testing/builders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';
import { createPhone, storeMedia } from '../../../sync/testing/syncFixture';
import { buildShortVersion, pressButton, renderPlayer, startQuiz } from '../testing/playerFixture';

function finishUtterance({ speech }: TestServices) {
  return act(async () => speech.finishUtterance());
}

function getSpokenTexts({ speech }: TestServices): string[] {
  return speech.utterances.map(({ text }) => text);
}

async function playNarratedStep() {
  const services = createPhone();
  const narration = await storeMedia(services, 'narration1', 'audio/mp4');
  const steps = buildSteps(1).map((step) => ({ ...step, narrationKeys: { en: narration.key } }));
  await renderPlayer({ services, version: buildShortVersion({ steps, media: [narration] }) });
  await pressButton('Listen');
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  return { services, audioPlayer: jest.mocked(createAudioPlayer).mock.results[0]?.value };
}

it('highlights the sentence that it reads', async () => {
  const steps = buildSteps(1).map((step) => ({ ...step, body: { en: 'Face the ladder. Hold on.' } }));
  const { services } = await renderPlayer({ version: buildShortVersion({ steps }) });

  await pressButton('Listen');
  await finishUtterance(services);

  expect(getSpokenTexts(services)).toEqual(['Step title 1', 'Face the ladder.']);
  expect(screen.getByTestId('spoken-sentence')).toHaveTextContent('Face the ladder.');
});

it('stays on for the next step', async () => {
  const { services } = await renderPlayer();
  await pressButton('Listen');

  await pressButton('Next');

  expect(getSpokenTexts(services)).toEqual(['Step title 1', 'Step title 2']);
});

it('stays off after Stop', async () => {
  const { services } = await renderPlayer();
  await pressButton('Listen');

  await pressButton('Stop listening');
  await pressButton('Next');

  expect(services.speech.isSpeaking).toBe(false);
});

it('reads the question, then the options in the displayed order', async () => {
  const { services } = await renderPlayer();
  await startQuiz();

  await pressButton('Listen');
  await finishUtterance(services);
  await finishUtterance(services);

  const [prompt, ...optionTexts] = getSpokenTexts(services);
  expect(prompt).toBe('Question prompt 1?');
  expect(optionTexts.map((name) => screen.getByRole('radio', { name }))).toEqual(
    screen.getAllByRole('radio'),
  );
});

it('says that the phone has no voice, and reads nothing', async () => {
  const { services } = await renderPlayer();
  services.speech.voiceLanguages = ['vi'];

  await pressButton('Listen');

  expect(screen.getByText(/^This phone has no voice for English/)).toBeOnTheScreen();
  expect(services.speech.utterances).toEqual([]);
});

it("plays the employer's narration instead of the phone's voice", async () => {
  const { services, audioPlayer } = await playNarratedStep();

  await act(async () => audioPlayer.emit('playbackStatusUpdate', { didJustFinish: true }));

  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
  expect(services.speech.utterances).toEqual([]);
});

it("uses the phone's voice when the narration cannot play", async () => {
  const { services, audioPlayer } = await playNarratedStep();

  await act(async () => audioPlayer.emit('playbackStatusUpdate', { error: 'Source error' }));

  expect(getSpokenTexts(services)).toEqual(['Step title 1']);
});

it('stops when the player closes', async () => {
  const { services } = await renderPlayer();
  await pressButton('Listen');

  await pressButton('Close');

  expect(services.speech.isSpeaking).toBe(false);
});

it('stops in the background', async () => {
  const { services } = await renderPlayer();
  await pressButton('Listen');

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(services.speech.isSpeaking).toBe(false);
});
