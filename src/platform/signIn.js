import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

const EXCHANGE_TIMEOUT_MS = 15_000;

/** Opens the provider's page. Resolves to null when the student backs out. */
export async function promptForAccount(discovery, config) {
  const request = new AuthRequest({ ...config, scopes: ['openid'], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  return result.type === 'success' ? { ...result.params, verifier: request.codeVerifier } : null;
}

// exchangeCodeAsync takes no signal, so a silent provider can only be given up on.
function withinTimeLimit(exchange) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, EXCHANGE_TIMEOUT_MS, new Error('Sign-in timed out.'));
    exchange.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A phone's sign-in, with a code and PKCE. Resolves to the ID token, or null. */
export async function signInWithCode(discovery, { clientId, redirectUri }) {
  const reply = await promptForAccount(discovery, { clientId, redirectUri });
  if (!reply) return null;
  const extraParams = { code_verifier: reply.verifier };
  const { idToken } = await withinTimeLimit(
    exchangeCodeAsync({ clientId, redirectUri, code: reply.code, extraParams }, discovery),
  );
  return idToken;
}
