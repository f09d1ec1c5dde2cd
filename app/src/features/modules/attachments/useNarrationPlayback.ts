import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useMediaUri } from '../../media/useMediaUri';

export function useNarrationPlayback(mediaKey: string | null) {
  const uri = useMediaUri(mediaKey);
  const player = useAudioPlayer(uri);
  const { playing } = useAudioPlayerStatus(player);

  async function playFromStart() {
    // By default, the silent switch of an iPhone mutes the player.
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(0);
    player.play();
  }

  return {
    isAvailable: uri !== null,
    isPlaying: playing,
    play: () => void playFromStart(),
    pause: () => player.pause(),
  };
}
