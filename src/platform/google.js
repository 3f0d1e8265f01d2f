import { applicationId } from 'expo-application';

import { signInWithCode } from './signIn';

const discovery = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const signInWithGoogle = (clientId) =>
  signInWithCode(discovery, { clientId, redirectUri: `${applicationId}:/oauthredirect` });
