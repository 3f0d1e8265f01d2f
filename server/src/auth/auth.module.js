import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.js';
import { IdentityService } from './identity.service.js';
import { SessionsService } from './sessions.service.js';

@Module({
  controllers: [AuthController],
  providers: [IdentityService, SessionsService],
  exports: [SessionsService],
})
export class AuthModule {}
