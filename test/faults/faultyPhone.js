import { createServices } from '@/services/createServices';
import { createSignal } from '@/utils/signal';

import { createMemoryOutbox } from '../support/memoryStores';
import { createTestPhone } from '../support/testPhone';

export const DISK_FULL = 'database or disk is full';
const NEEDS_SPACE = ['runAsync', 'execAsync', 'append', 'setItem', 'set'];
const WRITES = [...NEEDS_SPACE, 'remove', 'removeItem', 'clear', 'put', 'fetch'];
const FREE_STATEMENTS = /^\s*(BEGIN|ROLLBACK|PRAGMA)/;

const forever = () => new Promise(() => {});

/**
 * A phone that can be killed or run out of space at any write. `afterWrites(count, mishap)` arms
 * one. Whatever a killed run of the app was waiting for never answers.
 */
export async function createFaultyPhone({ name, random, signIn, callApi }) {
  const phone = await createTestPhone({ random, signIn });
  const reconnects = createSignal();
  const fetch = (url, options) =>
    /\/(auth|snapshot|account)\b/.test(url)
      ? callApi(phone, url, options)
      : phone.host.fetch(url, options);
  const outbox = createMemoryOutbox(fetch);
  const network = { isOffline: async () => phone.host.offline, onReconnect: reconnects.subscribe };
  let liveRun = null;
  let fuse = null;

  function countWrite() {
    if (!fuse || (fuse.writesLeft -= 1) >= 0) return;
    const { mishap } = fuse;
    fuse = null;
    mishap();
  }

  function guarded(run, device) {
    const guard =
      (method) =>
      async (...values) => {
        if (run === liveRun && WRITES.includes(method)) countWrite();
        if (run !== liveRun) return forever();
        const isFree = method === 'execAsync' && FREE_STATEMENTS.test(values[0]);
        if (phone.isDiskFull && NEEDS_SPACE.includes(method) && !isFree) throw new Error(DISK_FULL);
        return device[method](...values).finally(() => run === liveRun || forever());
      };
    return Object.fromEntries(Object.keys(device).map((method) => [method, guard(method)]));
  }

  return Object.assign(phone, {
    name,
    outbox,
    isDiskFull: false,
    isRunning: () => liveRun !== null,
    afterWrites: (writesLeft, mishap) => void (fuse = { writesLeft, mishap }),

    kill() {
      liveRun = null;
      // SQLite undoes a dead process's open transaction, if it had one.
      phone.sqlite.execAsync('ROLLBACK').catch(() => {});
    },

    async launch() {
      const run = Symbol('a run of the app');
      liveRun = run;
      const { files, settings, tokens } = phone.platform;
      const devices = Object.entries({ files, settings, tokens, outbox });
      phone.services = await createServices({
        ...phone.platform,
        ...Object.fromEntries(devices.map(([part, device]) => [part, guarded(run, device)])),
        ...guarded(run, { fetch }),
        openDatabase: async () => guarded(run, phone.sqlite),
        network,
      });
    },

    heal() {
      fuse = null;
      phone.isDiskFull = false;
      Object.assign(phone.host, { offline: false, cutAfterBytes: undefined });
      reconnects.emit();
    },
  });
}
