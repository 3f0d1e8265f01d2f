import { makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { promptForAccount, signInWithCode } from '@/platform/signIn';

import { clientIds, SIGN_IN_PATH } from '../api/signInClients';

const discoveryAt = (apiUrl) => ({
  authorizationEndpoint: `${apiUrl}${SIGN_IN_PATH}/auth`,
  tokenEndpoint: `${apiUrl}${SIGN_IN_PATH}/token`,
});

export const signInOnPhone = (apiUrl) =>
  signInWithCode(discoveryAt(apiUrl), {
    clientId: clientIds.phone,
    redirectUri: makeRedirectUri({ path: 'oauthredirect' }),
  });

export async function signInInBrowser(apiUrl) {
  const reply = await promptForAccount(discoveryAt(apiUrl), {
    clientId: clientIds.web,
    redirectUri: makeRedirectUri(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  return reply && reply.id_token;
}
