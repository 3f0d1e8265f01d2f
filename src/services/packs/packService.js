import { createStore } from 'zustand';

import { openPack, openStarter } from '@/course';
import {
  deleteAllPacks,
  deletePacks,
  deleteUnfinishedPacks,
  isTestActive,
  listPacks,
  savePack,
} from '@/db/contentPacks';
import { CodedError } from '@/utils/CodedError';
import { createQueue } from '@/utils/queue';

import { createPacksApi } from '../api/packsApi';
import { fileNameOf, obtainPack } from './packFile';

const isReady = (pack) => pack.status === 'ready';

export function createPackService({ db, platform, client }) {
  const { files } = platform;
  const api = createPacksApi(client, platform);
  const store = createStore(() => ({
    course: null,
    /** False while only the lessons that ship with the app are on the device. */
    complete: false,
    packs: [],
    /** The download under way, `{ language, downloadedBytes, sizeBytes }`, or null. */
    transfer: null,
  }));
  // Downloads and removals take turns, so one never sweeps away the file of another.
  const inTurn = createQueue();
  let isRemovingAll = false;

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

  /** A file that no longer opens is dropped, so that the download is offered again. */
  async function openOrForget(pack) {
    try {
      return openPack(await files.read(fileNameOf(pack)));
    } catch {
      await db.write((tx) => deletePacks(tx, pack.language));
      await sweepFiles();
      return null;
    }
  }

  async function openInstalled() {
    const pack = (await refreshPacks()).find(isReady);
    const course = pack && (await openOrForget(pack));
    store.setState({ course: course ?? (await openShippedLessons()), complete: Boolean(course) });
  }

  const changeInstalled = (change) =>
    db.write(async (tx) => {
      if (store.getState().complete && (await isTestActive(tx))) throw new CodedError('testActive');
      await change(tx);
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
      await changeInstalled(async (tx) => {
        await deletePacks(tx, language);
        await savePack(tx, { ...pack, status: 'ready', downloadedBytes: sizeBytes });
      });
      store.setState({ course, complete: true });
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
    openInstalled,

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
        await changeInstalled((tx) => deletePacks(tx, language));
        await openInstalled();
        await sweepFiles();
      }),

    /** For deleting all data, so it stops a download and does not wait for a test to end. */
    removeAll() {
      isRemovingAll = true;
      return inTurn(async () => {
        isRemovingAll = false;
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
