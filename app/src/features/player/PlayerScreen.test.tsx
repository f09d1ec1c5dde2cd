import { submitAttempt } from '@lanyard/domain/api/records';
import { buildSteps } from '@lanyard/domain/testing/builders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { createPhone, storeMedia } from '../../sync/testing/syncFixture';
import { buildShortVersion, finishQuiz, pressButton, renderPlayer, startQuiz } from './testing/playerFixture';

it('resumes at the same step after a restart', async () => {
  const { services, unmountAsync } = await renderPlayer();
  await pressButton('Next');
  await unmountAsync();

  await renderPlayer({ services });

  expect(await screen.findByRole('heading', { name: 'Step title 2' })).toBeOnTheScreen();
});

it('does not finish the quiz without an answer', async () => {
  await renderPlayer();
  await startQuiz();

  expect(screen.getByRole('button', { name: 'Finish quiz' })).toBeDisabled();
});

it('opens the step of a wrong answer', async () => {
  await renderPlayer();
  await startQuiz();
  await finishQuiz('Wrong answer');

  await pressButton('See step 1');

  expect(screen.getByRole('heading', { name: 'Step title 1' })).toBeOnTheScreen();
});

it('returns to the result from a revisited step', async () => {
  await renderPlayer();
  await startQuiz();
  await finishQuiz('Wrong answer');
  await pressButton('See step 1');

  await pressButton('Back to result');

  expect(screen.getByRole('heading', { name: 'Not passed yet' })).toBeOnTheScreen();
});

it('stores one attempt when a result is reopened', async () => {
  const { services, unmountAsync } = await renderPlayer();
  await startQuiz();
  await finishQuiz('Wrong answer');
  await waitFor(() => expect(services.api.getRequests(submitAttempt)).toHaveLength(1));
  await unmountAsync();

  await renderPlayer({ services });

  expect(await screen.findByRole('heading', { name: 'Not passed yet' })).toBeOnTheScreen();
  expect(services.api.getRequests(submitAttempt)).toHaveLength(1);
});

it('stores a retry as another attempt', async () => {
  const { services } = await renderPlayer();
  await startQuiz();
  await finishQuiz('Wrong answer');

  await pressButton('Retry');
  await finishQuiz('Right answer');

  await waitFor(() =>
    expect(new Set(services.api.getRequests(submitAttempt).map(({ id }) => id)).size).toBe(2),
  );
});

it('keeps the question when the phone is too full to store the attempt', async () => {
  const { services } = await renderPlayer();
  await startQuiz();
  services.storage.capacity = 0;

  await finishQuiz('Right answer');

  expect(await screen.findByRole('radio', { name: 'Right answer', checked: true })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'You passed' })).toBeNull();
});

it('records nothing in a review', async () => {
  const { services } = await renderPlayer({ isReview: true });
  await startQuiz();
  await finishQuiz('Right answer');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(services.api.getRequests(submitAttempt)).toEqual([]);
  expect(await services.storage.listKeys('users/user1/progress/')).toEqual([]);
});

it("offers the organisation's language first when the module lacks the worker's", async () => {
  const version = buildShortVersion({ languages: ['en', 'es'], translationStates: { es: 'reviewed' } });

  await renderPlayer({ version, preferredLanguage: 'sm', defaultLanguage: 'es' });

  expect(await screen.findByRole('heading', { name: /^Not in Gagana Sāmoa yet$/ })).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Español, Spanish'));
});

it('says that a video cannot play, and keeps its text', async () => {
  const services = createPhone();
  const video = await storeMedia(services, 'video1', 'video/mp4');
  const steps = buildSteps(1).map((step) => ({ ...step, mediaType: 'video' as const, mediaKey: video.key }));
  await renderPlayer({ services, version: buildShortVersion({ steps, media: [video] }) });
  await screen.findByRole('button', { name: 'Play video' });

  await act(async () =>
    jest.mocked(createVideoPlayer).mock.results[0]?.value.emit('statusChange', { status: 'error' }),
  );

  expect(screen.getByText(/^This video cannot play/)).toBeOnTheScreen();
  expect(screen.getByText('Step body 1.')).toBeOnTheScreen();
});
