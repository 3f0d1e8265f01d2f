import { CodedError } from '@/utils/CodedError';

import { bearer, throwExplained } from './accountCalls';

export function createAuthApi(client) {
  return {
    async signIn(idToken) {
      const { data } = await client.post('/auth/google', { idToken }).catch(throwExplained);
      if (!data?.token) throw new CodedError('server');
      return { token: data.token, accountId: data.accountId };
    },

    // The token is being thrown away, so there is nothing more to do if this fails.
    signOut: ({ token }) =>
      client.delete('/auth/session', { headers: bearer(token) }).catch(() => {}),
  };
}
