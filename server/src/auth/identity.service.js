import { Dependencies, HttpStatus, Injectable, Logger } from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal } from '../common/refusal.js';
import { IDENTITY_PROVIDER, SETTINGS } from '../common/tokens.js';

const namesNoSingleKey = (error) =>
  error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;

@Injectable()
@Dependencies(IDENTITY_PROVIDER, SETTINGS)
export class IdentityService {
  logger = new Logger('Sign-in');

  constructor(provider, settings) {
    this.providerName = provider.name;
    this.keys = createRemoteJWKSet(new URL(provider.keysUrl));
    this.checks = {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: Object.values(settings.clientIds),
      requiredClaims: ['sub', 'exp'],
    };
  }

  /** Says whose ID token this is, once its signature, issuer, audience and expiry hold. */
  async verify(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, (header) => this.keyFor(header), this.checks);
      return { provider: this.providerName, subject: payload.sub };
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      const message = `The ID token was refused: ${error.message}`;
      throw new Refusal(HttpStatus.UNAUTHORIZED, 'badIdToken', message);
    }
  }

  async keyFor(header) {
    try {
      return await this.keys(header);
    } catch (error) {
      if (namesNoSingleKey(error)) throw error;
      // Not a 401: the token may be good, and a 401 makes the app drop its link.
      this.logger.warn(`The provider's keys cannot be fetched: ${error.message}`);
      const message = 'Sign-in cannot be checked right now. Try again later.';
      throw new Refusal(HttpStatus.SERVICE_UNAVAILABLE, 'keysUnreachable', message);
    }
  }
}
