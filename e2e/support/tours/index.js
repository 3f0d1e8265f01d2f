import * as aroundTheApp from './aroundTheApp.js';
import * as studying from './studying.js';

/** Each is `tour(student, see, fixtures)`. They call `see(name)` on every screen, sheet and dialog. */
export const TOURS = { ...aroundTheApp, ...studying };
