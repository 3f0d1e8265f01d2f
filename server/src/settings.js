import { resolve } from 'node:path';
import { z } from 'zod';

/** Requests a minute to one route. A school shares one address, so that limit is the wide one. */
export const DEFAULT_RATES = { perAddress: 1200, perToken: 30 };

const text = z.string('is missing').trim().min(1, { error: 'is missing', abort: true });
const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const variables = z.object({
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_IOS_CLIENT_ID: text,
  GOOGLE_ANDROID_CLIENT_ID: text,
  PACKS_DIRECTORY: text.transform((path) => resolve(path)),
  CONTACT_EMAIL: text.pipe(z.email('must be an email address')),
  HOST: text.default('0.0.0.0'),
  PORT: wholeNumber(0, 65_535).default(3000),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(1),
  RATE_PER_ADDRESS: wholeNumber(1, 1_000_000).default(DEFAULT_RATES.perAddress),
  RATE_PER_TOKEN: wholeNumber(1, 1_000_000).default(DEFAULT_RATES.perToken),
});

function parse(schema, environment) {
  const filledIn = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(filledIn));
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `The setting ${path[0]} ${message}.`);
  throw new Error(faults.join('\n'));
}

export function readSettings(environment) {
  const values = parse(variables, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    clientIds: {
      web: values.GOOGLE_WEB_CLIENT_ID,
      ios: values.GOOGLE_IOS_CLIENT_ID,
      android: values.GOOGLE_ANDROID_CLIENT_ID,
    },
    packsDirectory: values.PACKS_DIRECTORY,
    contactEmail: values.CONTACT_EMAIL,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    rates: { perAddress: values.RATE_PER_ADDRESS, perToken: values.RATE_PER_TOKEN },
  };
}

export function readPacksDirectory(environment) {
  return parse(variables.pick({ PACKS_DIRECTORY: true }), environment).PACKS_DIRECTORY;
}
