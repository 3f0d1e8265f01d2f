import { createStore } from 'zustand';

import { openPack, openStarter } from '@/course';
import {
  deleteAllPacks,
  deletePack,
  deletePacks,
  deleteUnfinishedPacks,
  isTestActive,
  listPacks,
  savePack,
} from '@/db/contentPacks';
import { ENGLISH } from '@/i18n/languages';
import { CodedError } from '@/utils/CodedError';
import { createQueue } from '@/utils/queue';

import { createPacksApi } from '../api/packsApi';
import { bestFirst, holdsActiveTest, readIn } from './chooseCourse';
import { fileNameOf, obtainPack } from './packFile';

const isReady = (pack) => pack.status === 'ready';

export function createPackService({ db, platform, client }) {
  const { files } = platform;
  const api = createPacksApi(client, platform);
  const store = createStore(() => ({
    course: null,
    /** False while only the lessons that ship with the app are on the device. */
    complete: false,
    /** True while a test needs questions that the chosen language's pack lacks. */
    isHeldByTest: false,
    packs: [],
    /** The download under way, `{ language, downloadedBytes, sizeBytes }`, or null. */
    transfer: null,
  }));
  // Downloads and removals take turns, so one never sweeps away the file of another.
  const inTurn = createQueue();
  let isRemovingAll = false;
  let shownLanguage = ENGLISH;
  let opened = {};

  async function refreshPacks() {
    // After a kill, only the file knows how far its download came.
    const measured = async (pack) => ({
      ...pack,
      downloadedBytes: await files.size(fileNameOf(pack)),
    });
    const packs = await Promise.all((await db.read(listPacks)).map(measured));
    store.setState({ packs });
    return packs;
  }

  async function sweepFiles() {
    const wanted = (await refreshPacks()).map(fileNameOf);
    const strays = (await files.list()).filter((name) => !wanted.includes(name));
    await Promise.all(strays.map(files.remove));
  }

  async function open(pack, justFetched) {
    const known = [opened, justFetched].find((other) => other?.sha256 === pack.sha256);
    return known?.course ?? openPack(await files.read(fileNameOf(pack)));
  }

  /** Gives the best pack that opens, or else the shipped lessons, and the `broken` packs it met. */
  async function findBest(sql, justFetched) {
    const ready = bestFirst((await listPacks(sql)).filter(isReady), shownLanguage);
    const broken = [];
    let best = null;
    for (const pack of ready) {
      const course = await open(pack, justFetched).catch(() => void broken.push(pack));
      if (!course) continue;
      best = { sha256: pack.sha256, course };
      if (pack === ready.at(-1) || (await holdsActiveTest(sql, course))) break;
    }
    const wanted = ready.find((pack) => !broken.includes(pack));
    return { best: best ?? { course: await openShippedLessons() }, wanted, broken };
  }

  function show({ best, wanted }) {
    opened = best;
    const course = readIn(shownLanguage, best.course);
    const isHeldByTest = wanted?.language === shownLanguage && course.language !== shownLanguage;
    store.setState({ course, complete: Boolean(best.sha256), isHeldByTest });
  }

  /** The course changes within the database's queue, so no test starts on the one going out. */
  async function openInstalled() {
    const broken = await db.read(async (sql) => {
      const found = await findBest(sql);
      show(found);
      return found.broken;
    });
    // A full disk must not stop the launch, and the next one tries again.
    for (const pack of broken) await drop(pack).catch(() => {});
  }

  /** So that the download is offered again. */
  async function drop(pack) {
    await files.remove(fileNameOf(pack));
    await db.write((tx) => deletePack(tx, pack.sha256));
    await refreshPacks();
  }

  /** Under a test, the only change allowed is a new language that holds the test's questions. */
  const replaceInstalled = (language, { pack: newPack, course: newCourse } = {}) =>
    db.write(async (tx) => {
      const { complete, packs } = store.getState();
      if (complete && (await isTestActive(tx))) {
        const isNew =
          newCourse && !packs.some((pack) => isReady(pack) && pack.language === language);
        if (!isNew || !(await holdsActiveTest(tx, newCourse))) throw new CodedError('testActive');
      }
      await deletePacks(tx, language);
      if (newPack) await savePack(tx, newPack);
      const found = await findBest(tx, { ...newPack, course: newCourse });
      tx.afterCommit(() => show(found));
    });

  async function noteUnfinished(pack, status) {
    const installed = store.getState().packs.filter(isReady);
    if (installed.some(({ sha256 }) => sha256 === pack.sha256)) return;
    const downloadedBytes = await files.size(fileNameOf(pack));
    await db.write(async (tx) => {
      await deleteUnfinishedPacks(tx, pack.language);
      await savePack(tx, { ...pack, status, downloadedBytes });
    });
    await sweepFiles();
  }

  async function install(pack) {
    const { language, sizeBytes } = pack;
    await noteUnfinished(pack, 'downloading');
    try {
      const course = await obtainPack(platform, pack, (downloadedBytes) => {
        if (isRemovingAll) throw new CodedError('stopped');
        store.setState({ transfer: { language, sizeBytes, downloadedBytes } });
      });
      const whole = { ...pack, status: 'ready', downloadedBytes: sizeBytes };
      await replaceInstalled(language, { pack: whole, course });
    } catch (error) {
      await noteUnfinished(pack, 'failed').catch(() => {});
      throw error;
    }
    await sweepFiles();
  }

  return {
    store,
    course: () => store.getState().course,
    latest: api.latest,
    releaseTest: openInstalled,

    /** Shows the course in a language if its pack is here, and otherwise in English. */
    async showIn(language) {
      shownLanguage = language;
      await refreshPacks();
      await openInstalled();
    },

    /** Downloads, resumes or updates. The pack in use keeps working until the new one is whole. */
    download: (language) =>
      inTurn(async () => {
        store.setState({ transfer: { language, downloadedBytes: 0 } });
        try {
          await install(await api.latest(language));
        } finally {
          store.setState({ transfer: null });
        }
      }),

    remove: (language) =>
      inTurn(async () => {
        await replaceInstalled(language);
        await sweepFiles();
      }),

    /** For deleting all data, so it stops a download and does not wait for a test to end. */
    removeAll() {
      isRemovingAll = true;
      return inTurn(async () => {
        isRemovingAll = false;
        // The files go first: on a full disk, they free the space that the wipe needs.
        await Promise.all((await files.list()).map(files.remove));
        await db.write(deleteAllPacks);
        await openInstalled();
        await sweepFiles();
      });
    },
  };
}

async function openShippedLessons() {
  const starter = await import('../../../content/build/starter.json');
  return openStarter(starter.default);
}
