import { pickOne } from '@/rules/random';

import { smallPack } from '../support/smallPack';
import { MINUTE } from '../support/testTaking';
import { answerDrill, practiseMistakes, sitTest, studyLesson } from './studyMoves';

const DAY = 24 * 60 * MINUTE;
const CLOCK_JUMPS = [40 * MINUTE, DAY, 400 * DAY].flatMap((ms) => [ms, -ms]);
const PACKS = [
  ['signed-numbers', 'slope', 'exponent-rules'],
  ['signed-numbers', 'exponent-rules', 'prisms-and-cylinders'],
].map(smallPack);

const profileOn = async (phone) => (await phone.rows('SELECT * FROM profile'))[0];
const backupState = (phone) => phone.services.backup.store.getState();

export const chooseUsername = ({ phone }) =>
  phone.services.profile.create({ username: 'ana_22', language: 'en' });

export async function backUp({ phone }) {
  const { backup } = phone.services;
  if (!(await profileOn(phone))?.remoteUserId) return backup.connect();
  return backupState(phone).problem === 'conflict' ? backup.compare() : backup.backUpNow();
}

export async function finishDeleting({ phone }) {
  const { deletion } = phone.services;
  if (deletion.store.getState().status === 'needsSignIn') await deletion.finishWithSignIn();
}

export function updatePack({ phone, random }) {
  phone.host.pack = pickOne(PACKS, random);
  phone.host.cutAfterBytes = random() < 0.2 ? random() * phone.host.pack.sizeBytes : undefined;
  return phone.services.packs.download('en');
}

function keepPhone({ phone, witness }) {
  witness.choseToKeepPhone(phone);
  return phone.services.backup.keepPhone();
}

function restore({ phone, witness, afterwards }) {
  afterwards(witness.choseToRestore(phone));
  return phone.services.backup.keepBackup();
}

const decideLater = ({ phone }) => phone.services.backup.dismissChoice();

async function deleteEverything({ phone, witness, afterwards, restart }) {
  const { remoteUserId } = await profileOn(phone);
  afterwards(async ({ wasConfirmed }) => {
    // Told that it could not finish, the student frees some space and opens the app again.
    if (!wasConfirmed && (await profileOn(phone))) await restart(phone);
    if (wasConfirmed || !(await profileOn(phone))) await witness.deleted(phone, remoteUserId);
  });
  await phone.services.deletion.deleteEverything();
}

export function waitFiveMinutes({ phones }) {
  phones.forEach((phone) => (phone.time += 5 * MINUTE));
  jest.advanceTimersByTime(5 * MINUTE);
}

function jumpClock({ phone, random }) {
  phone.time += pickOne(CLOCK_JUMPS, random);
  return phone.services.tests.tick();
}

async function damagePack({ phone }) {
  const { files } = phone.platform;
  for (const name of await files.list()) {
    const bytes = await files.read(name);
    await files.remove(name);
    await files.append(name, bytes.subarray(0, bytes.length / 2));
  }
}

const kill = ({ phone }) => phone.kill();
const goOffline = ({ phone }) => (phone.host.offline = true);
const recover = ({ phone }) => phone.heal();
const deliverStray = ({ network }) => network.releaseStrays(1);

const weighted = (...pairs) => pairs.flatMap(([move, weight]) => Array(weight).fill(move));
const ANY_TIME = weighted(
  [waitFiveMinutes, 4],
  [deliverStray, 3],
  [jumpClock, 2],
  [kill, 2],
  [goOffline, 1],
);
const ON_WELCOME = weighted([chooseUsername, 10], [backUp, 14], [finishDeleting, 4]);
const WITH_A_PROFILE = weighted(
  [studyLesson, 6],
  [answerDrill, 4],
  [practiseMistakes, 4],
  [sitTest, 4],
  [backUp, 14],
  [updatePack, 2],
  [damagePack, 1],
  [deleteEverything, 2],
);

/** Something that can happen next, given what the phone shows. */
export async function pickMove(phone, random) {
  if ((phone.isDiskFull || phone.host.offline) && random() < 0.4) return recover;
  const hasProfile = Boolean(await profileOn(phone));
  if (backupState(phone).choice) {
    const answers = weighted([restore, 4], [keepPhone, hasProfile ? 3 : 0], [decideLater, 1]);
    return pickOne(answers, random);
  }
  return pickOne([...ANY_TIME, ...(hasProfile ? WITH_A_PROFILE : ON_WELCOME)], random);
}
