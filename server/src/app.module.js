import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { AccountModule } from './account/account.module.js';
import { AuthModule } from './auth/auth.module.js';
import { RateGuard, throttlersFor } from './common/rate.guard.js';
import { RefusalFilter } from './common/refusal.filter.js';
import { IDENTITY_PROVIDER, SETTINGS } from './common/tokens.js';
import { HealthModule } from './health/health.module.js';
import { PacksModule } from './packs/packs.module.js';
import { PagesModule } from './pages/pages.module.js';
import { SnapshotModule } from './snapshot/snapshot.module.js';

@Module({
  imports: [AuthModule, SnapshotModule, AccountModule, PacksModule, PagesModule, HealthModule],
  providers: [
    { provide: APP_GUARD, useClass: RateGuard },
    { provide: APP_PIPE, useValue: new StandardSchemaValidationPipe() },
    { provide: APP_FILTER, useClass: RefusalFilter },
  ],
})
export class AppModule {
  static register({ settings, storage, identityProvider }) {
    return {
      module: AppModule,
      global: true,
      imports: [storage, ThrottlerModule.forRoot(throttlersFor(settings.rates))],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: IDENTITY_PROVIDER, useValue: identityProvider },
      ],
      exports: [SETTINGS, IDENTITY_PROVIDER],
    };
  }
}
