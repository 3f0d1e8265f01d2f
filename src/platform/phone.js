import { device } from './device';
import { createPhoneFiles } from './files';

const isHttps = (url) => /^https:\/\//i.test(url);

export function createPhonePlatform({ apiUrl }) {
  if (!isHttps(apiUrl)) throw new Error('EXPO_PUBLIC_API_URL must be an https address.');

  return { ...device, apiUrl, trustsUrl: isHttps, files: createPhoneFiles() };
}
