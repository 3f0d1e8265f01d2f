class Printable {
  #with(fields) {
    return Object.assign(new this.constructor(), this, fields);
  }

  /** Values of letters that hold in this sentence or formula only, as when trying a number. */
  where(localValues) {
    return this.#with({ localValues });
  }

  /** What the template's check is handed for this option, when it cannot be read as mathematics. */
  means(meaning) {
    return this.#with({ meaning });
  }
}

/** TeX. Its `marks` tell the proofs how to treat it: 'untrue', 'definition' or 'asWritten'. */
export class Formula extends Printable {
  constructor(tex, marks = []) {
    super();
    this.tex = tex;
    this.marks = marks;
  }

  toString() {
    return this.tex;
  }
}

/** A value that is never translated, with one spelling for sentences and one for formulas. */
export class Literal extends Printable {
  constructor(kind, text, tex) {
    super();
    this.kind = kind;
    this.text = text;
    this.tex = tex;
  }
}

/** What a translator sees: English with `{placeholders}`, whose values stay out of reach. */
export class Message {
  constructor(text, values) {
    this.text = text;
    this.values = values;
  }
}

/** A run of messages, formulas, literals and the punctuation between them. */
export class Prose extends Printable {
  constructor(parts) {
    super();
    this.parts = parts;
  }
}

export const isPrintable = (value) => value instanceof Printable;
