import { randomUUID } from 'node:crypto';
import { interactionPolicy, Provider } from 'oidc-provider';
import { clientIds, SIGN_IN_PATH } from './signInClients.js';

const HOUR_IN_SECONDS = 3600;
const LIFETIMES = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

// As with Google, a browser gets its ID token directly and a phone trades a code for it.
const clients = [
  { client_id: clientIds.web, response_types: ['id_token'], grant_types: ['implicit'] },
  { client_id: clientIds.phone, response_types: ['code'], application_type: 'native' },
].map((client) => ({
  ...client,
  token_endpoint_auth_method: 'none',
  redirect_uris: ['https://any-address.invalid'],
}));

class MapAdapter {
  records = new Map();

  async upsert(id, record) {
    this.records.set(id, record);
  }

  async find(id) {
    return this.records.get(id);
  }

  async findByUid(uid) {
    return [...this.records.values()].find((record) => record.uid === uid);
  }

  async consume(id) {
    this.records.get(id).consumed = Math.floor(Date.now() / 1000);
  }

  async destroy(id) {
    this.records.delete(id);
  }

  async revokeByGrantId(grantId) {
    for (const [id, record] of this.records) {
      if (record.grantId === grantId) this.records.delete(id);
    }
  }
}

/** A real OpenID Connect provider that takes Google's place, and has every account asked of it. */
export function createLocalProvider({ issuer, signingKey }) {
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }), 0);

  const provider = new Provider(issuer, {
    adapter: MapAdapter,
    clients,
    jwks: { keys: [signingKey] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false } },
    interactions: { policy, url: (_context, { uid }) => `${SIGN_IN_PATH}/choose/${uid}` },
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    ttl: Object.fromEntries(LIFETIMES.map((name) => [name, HOUR_IN_SECONDS])),
    renderError(context, details) {
      context.body = details;
    },
  });
  // The app's address changes with the port, the network and the phone.
  provider.Client.prototype.redirectUriAllowed = () => true;
  return provider;
}
