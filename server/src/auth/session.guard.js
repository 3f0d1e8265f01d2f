import {
  applyDecorators,
  createParamDecorator,
  Dependencies,
  HttpStatus,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth, ApiUnauthorizedResponse } from '@nestjs/swagger';
import { Refusal } from '../common/refusal.js';
import { SessionsService } from './sessions.service.js';

const BEARER = /^Bearer ([\w-]+)$/;

export const signedOut = () => new Refusal(HttpStatus.UNAUTHORIZED, 'signedOut', 'Sign in again.');

/** Lets a route also take the token of an account that has been deleted. */
export const EvenIfDeleted = Reflector.createDecorator();

@Injectable()
@Dependencies(SessionsService, Reflector)
class SessionGuard {
  constructor(sessions, reflector) {
    this.sessions = sessions;
    this.reflector = reflector;
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const token = request.headers.authorization?.match(BEARER)?.[1];
    const session = token && (await this.sessions.find(token));
    if (!session) throw signedOut();
    if (!session.accountId && !this.reflector.get(EvenIfDeleted, context.getHandler())) {
      throw signedOut();
    }
    request.session = session;
    return true;
  }
}

export const SignedIn = () =>
  applyDecorators(
    UseGuards(SessionGuard),
    ApiBearerAuth(),
    ApiUnauthorizedResponse({ description: '`signedOut`: the token is unknown or has ended.' }),
  );

export const CurrentSession = createParamDecorator(
  (_data, context) => context.switchToHttp().getRequest().session,
);
