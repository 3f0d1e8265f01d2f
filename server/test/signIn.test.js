import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import request from 'supertest';
import { createMemoryStorage } from '../../dev/api/memoryStorage.js';
import { clientIds } from '../../dev/api/signInClients.js';
import { createApp, DEFAULT_RATES } from '../index.js';
import { offerIdToken, refusal, signIn } from './support/client.js';
import { apiForSuite } from './support/suites.js';

const badIdToken = refusal(401, 'badIdToken');

describe('signing in', () => {
  const api = apiForSuite('PostgreSQL');

  const wrongClaims = {
    'another issuer': { iss: 'https://issuer.example' },
    "another app's audience": { aud: 'another-app' },
    'no audience': { aud: undefined },
    'an expiry in the past': { exp: 1 },
    'no expiry': { exp: undefined },
    'no subject': { sub: undefined },
  };
  for (const [fault, claims] of Object.entries(wrongClaims)) {
    it(`refuses an ID token with ${fault}`, async () => {
      await offerIdToken(api.url, await api.idTokenFor('ana', claims)).expect(badIdToken);
    });
  }

  it('refuses an ID token that the provider did not sign', async () => {
    const genuine = await api.idTokenFor('ana');
    const { privateKey } = await generateKeyPair('RS256');
    const signedWith = (header) =>
      new SignJWT(decodeJwt(genuine)).setProtectedHeader(header).sign(privateKey);
    const notGenuine = [
      await signedWith(decodeProtectedHeader(genuine)),
      await signedWith({ alg: 'RS256', kid: 'unknown' }),
      new UnsecuredJWT(decodeJwt(genuine)).encode(),
      'ana',
    ];
    for (const idToken of notGenuine) await offerIdToken(api.url, idToken).expect(badIdToken);
  });

  it('names what is wrong with the body', async () => {
    await offerIdToken(api.url, 7)
      .expect(refusal(400, 'badRequest'))
      .expect(/idToken/);
    await offerIdToken(api.url, 'a'.repeat(20_000)).expect(refusal(413, 'tooLarge'));
    await request(api.url).post('/auth/google').expect(refusal(400, 'badRequest'));
    await request(api.url)
      .post('/auth/google')
      .type('json')
      .send('{')
      .expect(refusal(400, 'badRequest'));
  });

  it("answers 503, not 401, when the provider's keys cannot be fetched", async (test) => {
    const app = await createApp({
      settings: { clientIds, rates: DEFAULT_RATES },
      storage: createMemoryStorage(),
      identityProvider: { issuers: [`${api.url}/sign-in`], keysUrl: `${api.url}/no-keys-here` },
    });
    test.after(() => app.close());
    await app.init();
    const idToken = await api.idTokenFor('ana');
    await offerIdToken(app.getHttpServer(), idToken).expect(refusal(503, 'keysUnreachable'));
  });

  it("stores the provider, the subject and the token's hash, and no email or name", async () => {
    const idToken = await api.idTokenFor('1234', { email: 'ana@example.com', name: 'Ana' });
    const { body } = await offerIdToken(api.url, idToken).expect(200);
    const rows = await api.database.query(
      'SELECT * FROM accounts JOIN sessions ON account_id = id WHERE id = $1',
      [body.accountId],
    );
    const ids = { id: body.accountId, account_id: body.accountId };
    assert.deepEqual(rows, [
      { ...ids, provider: 'local', subject: '1234', token_hash: hash('sha256', body.token) },
    ]);
  });

  it('gives phones that sign in at once one account and a token each', async () => {
    const phones = await Promise.all(Array.from({ length: 8 }, () => signIn(api, 'twins')));
    assert.equal(new Set(phones.map((phone) => phone.accountId)).size, 1);
    assert.equal(new Set(phones.map((phone) => phone.token)).size, 8);
  });

  it("takes the ID token from a phone's code and PKCE flow at the local provider", async () => {
    const browser = request.agent(api.url);
    const follow = (reply) => new URL(reply.headers.location, api.url);
    const verifier = randomUUID() + randomUUID();
    const client = { client_id: clientIds.phone, redirect_uri: 'app.example:/oauthredirect' };

    const started = await browser.get('/sign-in/auth').query({
      ...client,
      response_type: 'code',
      scope: 'openid',
      prompt: 'select_account',
      code_challenge: hash('sha256', verifier, 'base64url'),
      code_challenge_method: 'S256',
    });
    const chosen = await browser
      .post(follow(started).pathname)
      .type('form')
      .send({ account: 'ana' });
    const finished = await browser.get(follow(chosen).pathname);
    const code = follow(finished).searchParams.get('code');
    const { body } = await request(api.url)
      .post('/sign-in/token')
      .type('form')
      .send({ ...client, grant_type: 'authorization_code', code, code_verifier: verifier });

    await offerIdToken(api.url, body.id_token).expect(200);
  });
});
