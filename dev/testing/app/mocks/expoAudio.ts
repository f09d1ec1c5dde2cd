import { useState } from 'react';

import { FakeMediaPlayer } from './FakeMediaPlayer';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => undefined);
export const requestRecordingPermissionsAsync = jest.fn(async () => GRANTED);

/** Its `mock.results` hold every player that the test has created. */
export const createAudioPlayer = jest.fn((source: unknown) => new FakeMediaPlayer(source));

export function useAudioPlayer(source: unknown) {
  return useState(() => createAudioPlayer(source))[0];
}

export function useAudioPlayerStatus({ playing, currentTime, duration }: FakeMediaPlayer) {
  return { playing, currentTime, duration, isLoaded: true, didJustFinish: false };
}

class FakeAudioRecorder {
  uri = 'file:///recording.m4a';
  isRecording = false;
  prepareToRecordAsync = jest.fn(async () => undefined);
  record = jest.fn(() => void (this.isRecording = true));
  stop = jest.fn(async () => void (this.isRecording = false));
}

export function useAudioRecorder() {
  return useState(() => new FakeAudioRecorder())[0];
}

export function useAudioRecorderState({ isRecording }: FakeAudioRecorder) {
  return { isRecording, canRecord: true, durationMillis: 0 };
}
