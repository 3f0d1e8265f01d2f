/** A problem with what was typed. `details` fill the placeholders of the code's message. */
export class InputError extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** Runs `read`, giving a problem with the input as a result. */
export function orInputError(read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { kind: 'error', code: error.code, ...error.details };
  }
}
