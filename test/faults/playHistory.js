import { randomUUID } from 'node:crypto';
import { setImmediate as untilIdle } from 'node:timers/promises';

import { pickOne, seededRandom } from '@/rules/random';
import { CodedError } from '@/utils/CodedError';

import { openSession } from '../support/apiLine';
import { createFaultyNetwork } from './faultyNetwork';
import { DISK_FULL, createFaultyPhone } from './faultyPhone';
import {
  backUp,
  chooseUsername,
  finishDeleting,
  pickMove,
  updatePack,
  waitFiveMinutes,
} from './moves';
import { createWitness } from './witness';

const MOVES = 50;
const MOST_TICKS = 2000;

const hasAMessage = (error) => error instanceof CodedError || error.message === DISK_FULL;
const isUploading = (phone) =>
  phone.isRunning() && phone.services.backup.store.getState().uploading;

async function createWorld(api, seed) {
  const random = seededRandom(seed);
  const idToken = await api.idTokenFor(randomUUID());
  const witness = createWitness(api.url);
  const network = createFaultyNetwork({ apiUrl: api.url, random, witness });
  const shared = { random, signIn: async () => idToken, callApi: network.call };
  const phones = await Promise.all(
    ['A', 'B'].map((name) => createFaultyPhone({ ...shared, name })),
  );
  return { random, idToken, witness, network, phones };
}

/** Moves the world on one request or one timer at a time. */
function createRunner(world) {
  const { witness, network, phones } = world;

  async function runUntil(isDone) {
    for (let tick = 0; tick < MOST_TICKS; tick += 1) {
      await untilIdle();
      if (isDone()) return;
      if (network.isQuiet()) jest.advanceTimersByTime(1);
      else await network.deliverNext();
    }
    throw new Error('The app hung.');
  }

  /** Resolves to whether the action succeeded before its phone died. */
  async function attempt(phone, action) {
    let outcome;
    Promise.allSettled([action()]).then(([settled]) => (outcome = settled));
    await runUntil(() => outcome || !phone.isRunning());
    if (outcome?.reason && !hasAMessage(outcome.reason)) throw outcome.reason;
    return outcome?.status === 'fulfilled';
  }

  async function revive(phone) {
    while (!phone.isRunning()) {
      witness.note(phone, 'launch');
      if ((await attempt(phone, phone.launch)) || !phone.isRunning()) continue;
      const pending = JSON.parse(await phone.platform.tokens.get('pendingDelete'));
      if (!pending?.profileId) throw new Error('Only an unfinished wipe may stop a launch.');
      phone.kill();
      phone.heal();
    }
  }

  function restart(phone) {
    phone.kill();
    phone.heal();
    return revive(phone);
  }

  async function play(phone, move) {
    witness.note(phone, move.name);
    let followUp;
    const afterwards = (task) => (followUp = task);
    const wasConfirmed = await attempt(phone, () => move({ ...world, phone, afterwards, restart }));
    await revive(phone);
    await followUp?.({ wasConfirmed });
    await witness.checkPhone(phone);
  }

  const settle = () => runUntil(() => network.isQuiet() && !phones.some(isUploading));
  return { play, revive, restart, settle };
}

function armMishap(phone, { random, witness }) {
  const fillDisk = () => (phone.isDiskFull = true);
  const mishap = pickOne([phone.kill, phone.kill, fillDisk], random);
  phone.afterWrites(Math.floor(random() * pickOne([8, 30, 70], random)), () => {
    witness.note(phone, `${mishap.name} between two writes`);
    mishap();
  });
}

async function playThrough(world, apiUrl) {
  const { random, witness, network, phones } = world;
  const { play, revive, restart, settle } = createRunner(world);
  for (const phone of phones) await revive(phone).then(() => play(phone, updatePack));
  for (const move of [chooseUsername, backUp]) await play(phones[0], move);

  network.faultRate = pickOne([0.1, 0.3, 0.5], random);
  for (let count = 0; count < MOVES && witness.broken.length === 0; count += 1) {
    const phone = pickOne(phones, random);
    // Otherwise the move overlaps whatever is still under way.
    if (random() < 0.75) await settle();
    await revive(phone);
    if (random() < 0.25) armMishap(phone, world);
    await play(phone, await pickMove(phone, random));
  }

  network.faultRate = 0;
  network.releaseStrays(Infinity);
  for (const phone of phones) await restart(phone).then(settle);
  for (const phone of phones) {
    for (const move of [finishDeleting, waitFiveMinutes]) await play(phone, move).then(settle);
    await witness.checkBackedUp(phone);
  }
  witness.checkNotDeleted((await openSession(apiUrl, world.idToken)).accountId);
}

/** Plays one account's two phones through a seed. Gives what broke, then the story that led there. */
export async function playHistory(api, seed) {
  const world = await createWorld(api, seed);
  const { broken, story } = world.witness;
  await playThrough(world, api.url).catch((error) => broken.push(error.stack));
  for (const phone of world.phones) {
    phone.kill();
    await phone.sqlite.closeAsync();
  }
  return broken.length > 0 ? [...broken, ...story] : [];
}
