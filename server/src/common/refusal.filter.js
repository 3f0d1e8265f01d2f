import { Catch, HttpException, HttpStatus, Logger } from '@nestjs/common';
import { Refusal } from './refusal.js';

const CODES_BY_STATUS = {
  [HttpStatus.NOT_FOUND]: 'noRoute',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'tooLarge',
};

/** Gives every error reply the same shape. */
@Catch()
export class RefusalFilter {
  logger = new Logger('Request');

  catch(error, host) {
    const refusal = this.refusalFor(error);
    const response = host.switchToHttp().getResponse();
    response.status(refusal.getStatus()).set('Cache-Control', 'no-store');
    response.type('json').json(refusal.getResponse());
  }

  refusalFor(error) {
    if (error instanceof Refusal) return error;
    if (error instanceof HttpException) {
      const status = error.getStatus();
      const messages = [error.getResponse().message ?? error.message].flat();
      return new Refusal(status, CODES_BY_STATUS[status] ?? 'badRequest', messages.join('; '));
    }
    // Only the stack: a database error also carries its query's values, such as a snapshot.
    this.logger.error(error.stack);
    return new Refusal(HttpStatus.INTERNAL_SERVER_ERROR, 'serverFault', 'Try again later.');
  }
}
