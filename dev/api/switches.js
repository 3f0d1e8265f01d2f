import { setTimeout as sleep } from 'node:timers/promises';
import { Router, urlencoded } from 'express';

const DEFAULTS = { delayMs: 0, offline: false, failing: false, purchase: 'owned' };

const onOrOff = [
  { label: 'Off', value: false },
  { label: 'On', value: true },
];
const CONTROLS = [
  {
    name: 'delayMs',
    label: 'Delay',
    options: [0, 2, 10, 20].map((seconds) => ({ label: `${seconds} s`, value: seconds * 1000 })),
  },
  { name: 'offline', label: 'Offline', options: onOrOff },
  { name: 'failing', label: 'Answer with 500', options: onOrOff },
  {
    name: 'purchase',
    label: 'Purchase (reload the app to see it)',
    options: [
      { label: 'Owned', value: 'owned' },
      { label: 'Not owned', value: 'notOwned' },
      { label: 'Unknown', value: 'unknown' },
    ],
  },
];

function controlsFor(state) {
  return CONTROLS.map(({ name, label, options }) => ({
    label,
    options: options.map((option) => ({
      name,
      label: option.label,
      json: JSON.stringify(option.value),
      isSet: state[name] === option.value,
    })),
  }));
}

/** Makes the API slow, unreachable or faulty, and sets what the fake Purchases answers. */
export function createSwitches() {
  const state = { ...DEFAULTS };
  const set = (changes) => Object.assign(state, changes);

  const routes = Router();
  routes.get('/', (_request, response) => {
    response.render('switches', { title: 'Dev switches', controls: controlsFor(state) });
  });
  routes.post('/', urlencoded(), (request, response) => {
    for (const [name, json] of Object.entries(request.body)) set({ [name]: JSON.parse(json) });
    response.redirect(303, request.baseUrl);
  });
  routes.get('/switches', (_request, response) => response.json(state));

  async function interfere(request, response, next) {
    if (state.delayMs > 0) await sleep(state.delayMs, undefined, { ref: false });
    if (state.offline) request.socket.destroy();
    else if (state.failing)
      response.status(500).json({ code: 'serverFault', message: 'Switched on.' });
    else if (!request.socket.destroyed) next();
  }

  return { routes, interfere, set };
}
