import { Bind, Controller, Dependencies, Get, Put, Query, Req, Res } from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiBody,
  ApiConflictResponse,
  ApiConsumes,
  ApiNotFoundResponse,
  ApiOkResponse,
  ApiOperation,
  ApiPayloadTooLargeResponse,
} from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentSession, SignedIn } from '../auth/session.guard.js';
import { readUpload } from './readUpload.js';
import { SnapshotService } from './snapshot.service.js';

const count = z.coerce.number().int().min(0).max(1e9);
const uploadQuery = z.object({
  baseRevision: count.describe('0 for the first upload'),
  uploadId: z.uuid().describe('Stays the same when an upload is retried'),
  progress: count.default(0).describe('Grows with study, which orders the tries of one upload'),
});
const receipt = z.object({ revision: z.int(), updatedAt: z.iso.datetime() });

@Controller('snapshot')
@SignedIn()
@Dependencies(SnapshotService)
export class SnapshotController {
  constructor(snapshots) {
    this.snapshots = snapshots;
  }

  @Put()
  @ApiOperation({ summary: 'Store the next revision of the backup' })
  @ApiConsumes('application/gzip')
  @ApiBody({
    description: 'Gzipped JSON: `{ schemaVersion, tables }`',
    schema: { type: 'string', format: 'binary' },
  })
  @ApiOkResponse({ standardSchema: receipt })
  @ApiBadRequestResponse({ description: '`badRequest` or `badSnapshot`' })
  @ApiConflictResponse({ description: '`staleRevision` or `newerSchema`' })
  @ApiPayloadTooLargeResponse({ description: '`tooLarge`' })
  @Bind(CurrentSession(), Query({ schema: uploadQuery }), Req())
  async upload({ accountId }, query, request) {
    const { gzip, schemaVersion } = await readUpload(request);
    return this.snapshots.save({ ...query, accountId, gzip, schemaVersion });
  }

  @Get()
  @ApiOperation({ summary: 'Fetch the backup, as the gzip that was uploaded' })
  @ApiOkResponse({
    schema: { type: 'object' },
    headers: {
      'X-Snapshot-Revision': { schema: { type: 'integer' } },
      'X-Snapshot-Updated-At': { schema: { type: 'string', format: 'date-time' } },
    },
  })
  @ApiNotFoundResponse({ description: '`noSnapshot`' })
  @Bind(CurrentSession(), Res())
  async download({ accountId }, response) {
    const { gzip, revision, updatedAt } = await this.snapshots.find(accountId);
    response.type('json').set({
      'Cache-Control': 'no-store',
      'Content-Encoding': 'gzip',
      'X-Snapshot-Revision': revision,
      'X-Snapshot-Updated-At': updatedAt.toISOString(),
    });
    response.send(gzip);
  }
}
