import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { device } from '@/platform/device';
import { createPhoneFiles } from '@/platform/files';

import { DEFAULT_API_PORT } from '../ports';
import { createBrowserFiles } from './browserFiles';

const apiOn = (host) => `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;

function inBrowser() {
  const { hostname, search } = window.location;
  return {
    // Each test starts an API of its own and names it in the address.
    apiUrl: new URLSearchParams(search).get('api') ?? apiOn(hostname),
    files: createBrowserFiles(),
  };
}

function onPhone() {
  const [computer] = Constants.expoConfig.hostUri.split(':');
  return { apiUrl: apiOn(computer), files: createPhoneFiles() };
}

export function createDevPlatform() {
  const { apiUrl, ...stores } = Platform.OS === 'web' ? inBrowser() : onPhone();
  return { ...device, ...stores, apiUrl, trustsUrl: (url) => String(url).startsWith(apiUrl) };
}
