import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

export const speech = {
  voices: getAvailableVoicesAsync,
  say(words, voice, onEnd) {
    speak(words, {
      language: voice.language,
      // Android misreads a tag that has a region. On iOS the tag gives the student's own choice.
      voice: Platform.select({ android: voice.identifier }),
      // The app's own audio session is muted by an iPhone's silent switch.
      useApplicationAudioSession: false,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  },
  stop,
};
