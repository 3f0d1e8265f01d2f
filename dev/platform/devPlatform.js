import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { device } from '@/platform/device';
import { createPhoneFiles } from '@/platform/files';
import { createNetwork } from '@/platform/network';
import { createPhoneOutbox } from '@/platform/outbox';
import { shareText } from '@/platform/share';
import { createPhoneTokens } from '@/platform/tokenStore';

import { DEFAULT_API_PORT } from '../ports';
import { createBrowserFiles } from './browserFiles';
import { createBrowserOutbox } from './browserOutbox';
import { shareInBrowser } from './browserShare';
import { createBrowserTokens } from './browserTokens';
import { createFakePurchases } from './fakePurchases';
import { signInInBrowser, signInOnPhone } from './localSignIn';

const apiOn = (host) => `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;

function inBrowser() {
  const { hostname, search } = window.location;
  // Each test starts an API of its own and names it in the address.
  const apiUrl = new URLSearchParams(search).get('api') ?? apiOn(hostname);
  return {
    apiUrl,
    files: createBrowserFiles(),
    outbox: createBrowserOutbox(),
    tokens: createBrowserTokens(),
    share: shareInBrowser,
    signIn: () => signInInBrowser(apiUrl),
  };
}

function onPhone() {
  const [computer] = Constants.expoConfig.hostUri.split(':');
  const apiUrl = apiOn(computer);
  return {
    apiUrl,
    files: createPhoneFiles(),
    outbox: createPhoneOutbox(),
    tokens: createPhoneTokens(),
    share: shareText,
    signIn: () => signInOnPhone(apiUrl),
  };
}

export function createDevPlatform() {
  const { apiUrl, ...parts } = Platform.OS === 'web' ? inBrowser() : onPhone();
  return {
    ...device,
    ...parts,
    apiUrl,
    trustsUrl: (url) => String(url).startsWith(apiUrl),
    network: createNetwork(apiUrl),
    purchases: createFakePurchases(apiUrl),
  };
}
