import { HttpStatus, Injectable } from '@nestjs/common';
import { minutes, ThrottlerGuard } from '@nestjs/throttler';
import { Refusal } from './refusal.js';

const tokenOf = (request) => request.headers.authorization;

export const throttlersFor = (rates) => ({
  setHeaders: false,
  throttlers: [
    // The token comes first, so one runaway phone cannot use up its classroom's share.
    {
      name: 'token',
      ttl: minutes(1),
      limit: rates.perToken,
      getTracker: tokenOf,
      skipIf: (context) => !tokenOf(context.switchToHttp().getRequest()),
    },
    { name: 'address', ttl: minutes(1), limit: rates.perAddress },
  ],
});

@Injectable()
export class RateGuard extends ThrottlerGuard {
  async throwThrottlingException(context, { limit, timeToBlockExpire }) {
    context.switchToHttp().getResponse().set('Retry-After', timeToBlockExpire);
    throw new Refusal(
      HttpStatus.TOO_MANY_REQUESTS,
      'tooManyRequests',
      `The limit is ${limit} requests a minute. Try again in ${timeToBlockExpire} seconds.`,
    );
  }
}
