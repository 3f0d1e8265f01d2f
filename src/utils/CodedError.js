/** A failure that a screen can explain: `code` picks the message and `details` fill it in. */
export class CodedError extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(code, { cause });
    this.code = code;
    this.details = details;
  }
}
