import { Controller, Dependencies, Get, Header, HttpStatus } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiServiceUnavailableResponse } from '@nestjs/swagger';
import { Refusal } from '../common/refusal.js';
import { ACCOUNT_STORE } from '../storage/stores.js';

@Controller('health')
@Dependencies(ACCOUNT_STORE)
export class HealthController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOperation({ summary: 'Whether this instance can reach its database' })
  @ApiOkResponse({ description: '`{ "status": "ok" }`' })
  @ApiServiceUnavailableResponse({ description: '`noDatabase`' })
  async check() {
    try {
      await this.accounts.ping();
      return { status: 'ok' };
    } catch {
      const message = 'The database cannot be reached.';
      throw new Refusal(HttpStatus.SERVICE_UNAVAILABLE, 'noDatabase', message);
    }
  }
}
