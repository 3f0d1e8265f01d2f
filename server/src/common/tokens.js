export const SETTINGS = Symbol('settings');
export const IDENTITY_PROVIDER = Symbol('identity provider');
