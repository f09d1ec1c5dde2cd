import { useState } from 'react';
import { View } from 'react-native';

import { FakeMediaPlayer } from './FakeMediaPlayer';

export const VideoView = View;

/** Its `mock.results` hold every player that the test has created. */
export const createVideoPlayer = jest.fn((source: unknown) => new FakeMediaPlayer(source));

export function useVideoPlayer(source: unknown, setUp?: (player: FakeMediaPlayer) => void) {
  const [player] = useState(() => {
    const createdPlayer = createVideoPlayer(source);
    setUp?.(createdPlayer);
    return createdPlayer;
  });
  return player;
}
