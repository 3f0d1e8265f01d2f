import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { SnapshotController } from './snapshot.controller.js';
import { SnapshotService } from './snapshot.service.js';

@Module({ imports: [AuthModule], controllers: [SnapshotController], providers: [SnapshotService] })
export class SnapshotModule {}
