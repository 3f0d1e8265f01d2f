import { registerRootComponent } from 'expo';

import { createPhonePlatform } from '@/platform/phone';

import { App } from './app/App';

const platform = createPhonePlatform({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(() => <App platform={platform} />);
