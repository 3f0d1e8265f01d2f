import { CodedError } from '@/utils/CodedError';

const UNAUTHORIZED = 401;
const CODES_BY_REFUSAL = {
  badIdToken: 'signInFailed',
  noSnapshot: 'noBackup',
  staleRevision: 'conflict',
  newerSchema: 'newerBackup',
  tooLarge: 'tooLarge',
};

export const bearer = (token) => ({ Authorization: `Bearer ${token}` });

/** Goes by the API's own codes, so that a proxy's 404 is never taken for "no backup". */
export function throwExplained(cause) {
  const { response } = cause;
  if (!response) throw new CodedError('offline', { cause });
  const otherwise = response.status === UNAUTHORIZED ? 'signedOut' : 'server';
  throw new CodedError(CODES_BY_REFUSAL[response.data?.code] ?? otherwise, { cause });
}
