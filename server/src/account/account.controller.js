import { Bind, Controller, Delete, Dependencies, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse, ApiOperation } from '@nestjs/swagger';
import { CurrentSession, EvenIfDeleted, SignedIn } from '../auth/session.guard.js';
import { ACCOUNT_STORE } from '../storage/stores.js';

@Controller('account')
@SignedIn()
@Dependencies(ACCOUNT_STORE)
export class AccountController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @EvenIfDeleted(true)
  @ApiOperation({ summary: 'Delete the account and its backup, and end all its tokens' })
  @ApiNoContentResponse({ description: 'Deleted, now or by an earlier call.' })
  @Bind(CurrentSession())
  async remove({ accountId }) {
    if (accountId) await this.accounts.deleteAccount(accountId);
  }
}
