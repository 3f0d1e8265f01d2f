import * as Application from 'expo-application';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createPhonePlatform } from './phone';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async () => 'challenge',
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-application', () => ({
  ...jest.requireActual('expo-application'),
  applicationId: 'app.gentleslope',
  getInstallReferrerAsync: jest.fn(),
  getIosApplicationReleaseTypeAsync: jest.fn(),
}));

const settings = {
  apiUrl: 'https://api.test',
  googleClientIds: { ios: 'client', android: 'client' },
};
const platform = createPhonePlatform(settings);

test('only https is accepted, for the API and for pack addresses', () => {
  for (const url of ['http://api.test', 'file:///pack.zip', '//api.test', undefined]) {
    expect(() => createPhonePlatform({ ...settings, apiUrl: url })).toThrow('https');
    expect(platform.trustsUrl(url)).toBe(false);
  }
  expect(platform.trustsUrl('https://files.test/en.zip')).toBe(true);
});

test('a missing Google client is named', () => {
  expect(() => createPhonePlatform({ ...settings, googleClientIds: {} })).toThrow(
    /GOOGLE_(IOS|ANDROID)_CLIENT_ID/,
  );
});

test.each([
  ['owned', Application.ApplicationReleaseType.APP_STORE, 'utm_source=google-play'],
  ['unknown', Application.ApplicationReleaseType.AD_HOC, ''],
])('the purchase is %s by how the app was installed', async (answer, releaseType, referrer) => {
  Application.getIosApplicationReleaseTypeAsync.mockResolvedValue(releaseType);
  Application.getInstallReferrerAsync.mockResolvedValue(referrer);
  expect(await platform.purchases.check()).toBe(answer);
});

describe('signing in', () => {
  const queryOf = (url) => Object.fromEntries(new URL(url).searchParams);
  const browserReturns = (reply) =>
    openAuthSessionAsync.mockImplementation(async (url, redirect) => ({
      type: 'success',
      url: `${redirect}?${new URLSearchParams({ state: queryOf(url).state, ...reply })}`,
    }));

  beforeEach(() => {
    const headers = new Headers({ 'Content-Type': 'application/json' });
    global.fetch = jest.fn(async () => ({ headers, json: async () => ({ id_token: 'id-token' }) }));
  });

  test('asks for the openid scope alone, and trades the code with PKCE', async () => {
    browserReturns({ code: 'one-time' });
    expect(await platform.signIn()).toBe('id-token');
    expect(queryOf(openAuthSessionAsync.mock.lastCall[0])).toMatchObject({
      scope: 'openid',
      response_type: 'code',
      code_challenge_method: 'S256',
      redirect_uri: 'app.gentleslope:/oauthredirect',
    });
    expect(fetch.mock.lastCall[1].body).toMatch(/code_verifier=\w{43}/);
  });

  test('backing out or refusing is not a failure', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await platform.signIn()).toBeNull();
    browserReturns({ error: 'access_denied' });
    expect(await platform.signIn()).toBeNull();
  });

  test('a reply to some other request is refused', async () => {
    browserReturns({ code: 'one-time', state: 'other' });
    await expect(platform.signIn()).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});
