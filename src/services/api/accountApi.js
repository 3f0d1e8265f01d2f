import { bearer, throwExplained } from './accountCalls';

const DELETED = 204;

export function createAccountApi(client) {
  return {
    remove: ({ token }) =>
      client
        .delete('/account', {
          headers: bearer(token),
          validateStatus: (status) => status === DELETED,
        })
        .catch(throwExplained),
  };
}
