import { randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { createLocalProvider } from './localProvider.js';
import { clientIds, SIGN_IN_PATH } from './signInClients.js';

const ALGORITHM = 'RS256';
const SUGGESTED_ACCOUNT = 'ana';

function accountChooser(provider) {
  const router = Router();
  router.get('/:uid', (_request, response) => {
    response.render('signIn', { title: 'Test sign-in', account: SUGGESTED_ACCOUNT });
  });
  router.post('/:uid', urlencoded(), async (request, response) => {
    const accountId = request.body.account.trim().toLowerCase();
    const { params } = await provider.interactionDetails(request, response);
    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope('openid');
    await provider.interactionFinished(request, response, {
      select_account: {},
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  return router;
}

/** The stand-in for Google: its routes, what the server must know of it, and a shortcut for tests. */
export async function createLocalSignIn(origin) {
  const issuer = `${origin}${SIGN_IN_PATH}`;
  const header = { alg: ALGORITHM, kid: randomUUID() };
  const { privateKey } = await generateKeyPair(ALGORITHM, { extractable: true });
  const signingKey = { ...(await exportJWK(privateKey)), ...header };
  const provider = createLocalProvider({ issuer, signingKey });

  return {
    routes: Router().use('/choose', accountChooser(provider)).use(provider.callback()),
    identityProvider: {
      name: 'local',
      issuers: [issuer],
      keysUrl: `${issuer}/jwks`,
      authorizationUrl: `${SIGN_IN_PATH}/auth`,
    },
    idTokenFor(account, claims) {
      const exp = Math.floor(Date.now() / 1000) + 3600;
      return new SignJWT({ iss: issuer, aud: clientIds.phone, sub: account, exp, ...claims })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
}
