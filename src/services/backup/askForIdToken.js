import { CodedError } from '@/utils/CodedError';

/** Resolves to null when the student backs out of signing in. */
export async function askForIdToken(platform) {
  if (await platform.network.isOffline()) throw new CodedError('offline');
  return platform.signIn().catch((cause) => {
    throw new CodedError('signInFailed', { cause });
  });
}
