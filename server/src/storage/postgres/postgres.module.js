import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ACCOUNT_STORE, SNAPSHOT_STORE } from '../stores.js';
import { PostgresAccountStore } from './account.store.js';
import { databaseOptions, openDatabase } from './database.js';
import { PostgresSnapshotStore } from './snapshot.store.js';

@Global()
@Module({
  providers: [
    { provide: ACCOUNT_STORE, useClass: PostgresAccountStore },
    { provide: SNAPSHOT_STORE, useClass: PostgresSnapshotStore },
  ],
  exports: [ACCOUNT_STORE, SNAPSHOT_STORE],
})
export class PostgresModule {
  static register(databaseUrl) {
    const connection = TypeOrmModule.forRootAsync({
      useFactory: () => ({ ...databaseOptions(databaseUrl), toRetry: () => false }),
      dataSourceFactory: openDatabase,
    });
    return { module: PostgresModule, imports: [connection] };
  }
}
