import { HttpException } from '@nestjs/common';

/** An error reply. The app acts on `code`; `message` is for a person reading the reply. */
export class Refusal extends HttpException {
  constructor(status, code, message) {
    super({ code, message }, status);
  }
}
