import { Module } from '@nestjs/common';
import { SETTINGS } from './common/tokens.js';
import { PacksModule } from './packs/packs.module.js';

@Module({ imports: [PacksModule] })
export class AppModule {
  static register({ settings }) {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: SETTINGS, useValue: settings }],
      exports: [SETTINGS],
    };
  }
}
