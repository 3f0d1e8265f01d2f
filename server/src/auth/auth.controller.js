import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Header,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import {
  ApiOkResponse,
  ApiOperation,
  ApiServiceUnavailableResponse,
  ApiUnauthorizedResponse,
} from '@nestjs/swagger';
import { z } from 'zod';
import { IdentityService } from './identity.service.js';
import { CurrentSession, SignedIn } from './session.guard.js';
import { SessionsService } from './sessions.service.js';

const signInRequest = z.object({ idToken: z.string().min(1) });
const signInReply = z.object({ token: z.string(), accountId: z.uuid(), hasBackup: z.boolean() });

@Controller('auth')
@Dependencies(IdentityService, SessionsService)
export class AuthController {
  constructor(identities, sessions) {
    this.identities = identities;
    this.sessions = sessions;
  }

  @Post('google')
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Trade a Google ID token for a session token' })
  @ApiOkResponse({ standardSchema: signInReply })
  @ApiUnauthorizedResponse({ description: '`badIdToken`' })
  @ApiServiceUnavailableResponse({ description: '`keysUnreachable`' })
  @Bind(Body({ schema: signInRequest }))
  async signIn({ idToken }) {
    return this.sessions.open(await this.identities.verify(idToken));
  }

  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  @SignedIn()
  @ApiOperation({ summary: 'Revoke this token and keep the backup' })
  @Bind(CurrentSession())
  async signOut(session) {
    await this.sessions.end(session);
  }
}
