import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import chimeAsset from '../../assets/chime.wav';

/** Loads the sound on the first call. It plays in silent mode, without pausing other audio. */
export function createChimePlayer(): () => void {
  let audioPlayer: AudioPlayer | undefined;

  async function playChime(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    // A player stays at the end of its sound after playback.
    await audioPlayer?.seekTo(0);
    audioPlayer ??= createAudioPlayer(chimeAsset);
    audioPlayer.play();
  }

  return () => void playChime();
}
