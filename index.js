import { registerRootComponent } from 'expo';

import { createPhonePlatform } from '@/platform/phone';

import { App } from './app/App';

const platform = createPhonePlatform({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleClientIds: {
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  },
});

registerRootComponent(() => <App platform={platform} />);
