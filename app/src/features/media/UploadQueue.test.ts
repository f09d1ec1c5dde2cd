import { createTestServices } from '@lanyard/dev/testing/app/createTestServices';
import { ApiError } from '@lanyard/domain/api/callable';
import { waitFor } from '@testing-library/react-native';
import { createUserStorage } from '../../storage/jsonStorage';
import { UploadQueue } from './UploadQueue';

const KEY = 'org/photo';
const FILE = { uri: 'file:///picked/photo.jpg', mime: 'image/jpeg' };

let services: ReturnType<typeof createTestServices>;
let stopQueue: () => void;

function startQueue(userId = 'admin') {
  const queue = new UploadQueue(services, createUserStorage(services.storage, userId));
  stopQueue = queue.start();
  return queue;
}

function getUpload(queue: UploadQueue) {
  return queue.store.getState().uploads[KEY];
}

function waitUntilStored() {
  return waitFor(() => expect(services.mediaStore.getUrl(KEY)).resolves.toBeDefined());
}

async function startQueueWithFailedUpload() {
  services.mediaStore.isUnreachable = true;
  const queue = startQueue();
  await queue.enqueue(KEY, FILE);
  await waitFor(() => expect(getUpload(queue)?.status).toBe('queued'));
  services.mediaStore.isUnreachable = false;
  return queue;
}

beforeEach(() => {
  services = createTestServices();
  services.files.sources.set(FILE.uri, new Blob(['photo']));
});
afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

it('deletes the local copy after the upload', async () => {
  await startQueue().enqueue(KEY, FILE);
  await waitUntilStored();

  await waitFor(async () => expect(await services.files.listFiles('uploads')).toEqual([]));
});

it('resumes a queued upload after a restart', async () => {
  await startQueueWithFailedUpload();
  stopQueue();
  services.files.sources.clear();

  startQueue();

  await waitUntilStored();
});

it('resumes a queued upload when the connection returns', async () => {
  await startQueueWithFailedUpload();

  services.network.disconnect();
  services.network.connect();

  await waitUntilStored();
});

it("does not show one user's upload to another", async () => {
  await startQueueWithFailedUpload();
  stopQueue();

  const queue = startQueue('other-admin');

  await waitFor(() => expect(queue.store.getState()).toEqual({ isLoaded: true, uploads: {} }));
});

describe('a file that the server refused', () => {
  async function startQueueWithRefusedUpload() {
    jest.spyOn(services.mediaStore, 'put').mockRejectedValue(new ApiError('video-unsupported', 'HEVC'));
    const queue = startQueue();
    await queue.enqueue(KEY, FILE);
    await waitFor(() => expect(getUpload(queue)?.status).toBe('refused'));
    return queue;
  }

  it('is not retried', async () => {
    const queue = await startQueueWithRefusedUpload();

    queue.retry();

    expect(getUpload(queue)?.status).toBe('refused');
    expect(services.mediaStore.put).toHaveBeenCalledTimes(1);
  });

  it('is deleted from the phone', async () => {
    await startQueueWithRefusedUpload();

    expect(await services.files.listFiles('uploads')).toEqual([]);
  });

  it('keeps its reason after a restart', async () => {
    await startQueueWithRefusedUpload();
    stopQueue();

    const queue = startQueue();

    await waitFor(() => expect(getUpload(queue)?.error).toMatchObject({ code: 'video-unsupported' }));
  });
});

it('queues a transfer again when it hangs', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(services.mediaStore, 'put')
    .mockImplementation(
      (_key, _bytes, _mime, options) =>
        new Promise((_, reject) =>
          options?.signal?.addEventListener('abort', () => reject(new Error('aborted'))),
        ),
    );
  const queue = startQueue();
  await queue.enqueue(KEY, FILE);

  await jest.advanceTimersByTimeAsync(46_000);

  expect(getUpload(queue)?.status).toBe('queued');
});

it('refuses narration over 5 MB without keeping a copy', async () => {
  services.files.sources.set(FILE.uri, new Blob([new Uint8Array(5_300_000)]));

  await expect(startQueue().enqueue(KEY, { ...FILE, mime: 'audio/mp4' })).rejects.toMatchObject({
    code: 'media-too-large',
  });
  expect(await services.files.listFiles('uploads')).toEqual([]);
});
