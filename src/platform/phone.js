import { Platform } from 'react-native';

import { device } from './device';
import { createPhoneFiles } from './files';
import { signInWithGoogle } from './google';
import { createNetwork } from './network';
import { createPhoneOutbox } from './outbox';
import { createPhonePurchases } from './purchases';
import { shareText } from './share';
import { createPhoneTokens } from './tokenStore';

const isHttps = (url) => /^https:\/\//i.test(url);

export function createPhonePlatform({ apiUrl, googleClientIds }) {
  if (!isHttps(apiUrl)) throw new Error('EXPO_PUBLIC_API_URL must be an https address.');
  const clientId = googleClientIds[Platform.OS];
  if (!clientId)
    throw new Error(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID is missing.`);

  return {
    ...device,
    apiUrl,
    trustsUrl: isHttps,
    files: createPhoneFiles(),
    outbox: createPhoneOutbox(),
    tokens: createPhoneTokens(),
    network: createNetwork(apiUrl),
    signIn: () => signInWithGoogle(clientId),
    share: shareText,
    purchases: createPhonePurchases(),
  };
}
