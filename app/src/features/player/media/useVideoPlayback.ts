import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useNarrator } from '../listen/NarratorProvider';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export interface PlaybackPosition {
  timeSeconds: number;
  isPlaying: boolean;
}

export interface VideoPlaybackOptions {
  uri: string;
  /** Applied once the video has loaded. */
  initialPosition: PlaybackPosition;
  /** An inactive video is paused. */
  isActive: boolean;
  onError: () => void;
}

function setUpPlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

/** Unlike `seekBy`, setting `currentTime` is exact. */
function seekPlayer(player: VideoPlayer, timeSeconds: number): void {
  player.currentTime = timeSeconds;
}

/** A video and Listen never sound together: starting one stops the other. */
export function useVideoPlayback({ uri, initialPosition, isActive, onError }: VideoPlaybackOptions) {
  const narrator = useNarrator();
  const player = useVideoPlayer({ uri }, setUpPlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [isLoading, setIsLoading] = useState(true);
  const [durationSeconds, setDurationSeconds] = useState(0);
  const [timeSeconds, setTimeSeconds] = useState(initialPosition.timeSeconds);
  const [hasEnded, setHasEnded] = useState(false);
  const hasLoaded = useRef(false);

  function seekTo(seconds: number): void {
    const targetSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    seekPlayer(player, targetSeconds);
    setTimeSeconds(targetSeconds);
    setHasEnded(false);
  }

  function play(): void {
    narrator.stop();
    if (hasEnded) seekTo(0);
    player.play();
  }

  function applyStatus(status: VideoPlayerStatus): void {
    setIsLoading(status === 'loading');
    if (status === 'error') onError();
    if (status !== 'readyToPlay') return;
    setDurationSeconds(player.duration);
    if (hasLoaded.current) return;
    hasLoaded.current = true;
    if (initialPosition.timeSeconds > 0) seekPlayer(player, initialPosition.timeSeconds);
    if (initialPosition.isPlaying) player.play();
  }

  // A local file can load, or fail, before the listener below is added.
  const applyInitialStatus = useEffectEvent(() => applyStatus(player.status));
  useEffect(() => {
    const timer = setTimeout(() => applyInitialStatus());
    return () => clearTimeout(timer);
  }, []);
  useEventListener(player, 'statusChange', ({ status }) => applyStatus(status));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.playing) setTimeSeconds(currentTime);
    if (player.duration > 0) setDurationSeconds(player.duration);
  });
  useEventListener(player, 'playToEnd', () => {
    setHasEnded(true);
    setTimeSeconds(player.duration);
    // Otherwise Android keeps its intent to play, and starts again on the next seek.
    player.pause();
  });
  useEffect(() => {
    if (!isActive) player.pause();
  }, [isActive, player]);
  useEffect(
    () =>
      narrator.store.subscribe(({ isReading }) => {
        if (isReading) player.pause();
      }),
    [narrator, player],
  );

  return {
    player,
    isPlaying,
    isLoading,
    hasEnded,
    timeSeconds,
    durationSeconds,
    play,
    pause: () => player.pause(),
    seekTo,
    getPosition: (): PlaybackPosition => ({ timeSeconds: hasEnded ? 0 : timeSeconds, isPlaying }),
  };
}

export type VideoPlayback = ReturnType<typeof useVideoPlayback>;
