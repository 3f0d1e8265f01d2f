export const SIGN_IN_PATH = '/sign-in';

export const clientIds = { web: 'gentle-slope-web', phone: 'gentle-slope-phone' };
