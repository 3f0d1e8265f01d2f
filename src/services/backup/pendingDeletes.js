import { createStore } from 'zustand';

import { createRetry } from './retry';

const RECORD_KEY = 'pendingDelete';

/**
 * What is still to be deleted: `profileId` until this phone is wiped, and each of `accounts`, with
 * its own copy of the token, until the server confirms. The record is in the secure store, which a
 * wipe leaves alone.
 */
export function createPendingDeletes({ platform, api, turns }) {
  const { tokens, network } = platform;
  const store = createStore(() => ({ status: null }));
  const show = (status) => store.setState({ status });
  const retry = createRetry(network, send);

  const read = async () => JSON.parse(await tokens.get(RECORD_KEY)) ?? { accounts: [] };

  async function update(change) {
    const before = await read();
    const record = { ...before, ...change(before) };
    const isFinished = !record.profileId && record.accounts.length === 0;
    await (isFinished ? tokens.remove(RECORD_KEY) : tokens.set(RECORD_KEY, JSON.stringify(record)));
    return record;
  }

  async function deleteAccount(session) {
    await api.account.remove(session);
    const record = await update(({ accounts }) => ({
      accounts: accounts.filter(({ accountId }) => accountId !== session.accountId),
    }));
    if (record.accounts.length === 0) show('confirmed');
  }

  /** Gives the codes of the failures. */
  async function deleteEach(accounts) {
    const failures = [];
    for (const account of accounts) {
      await deleteAccount(account).catch((error) => failures.push(error.code));
    }
    return failures;
  }

  async function sendAll() {
    const { accounts } = await read();
    if (accounts.length === 0) return;
    show('sending');
    const failures = (await network.isOffline()) ? ['offline'] : await deleteEach(accounts);
    if (failures.length === 0) return;

    // A 401 is no confirmation: the account may still be there.
    show(failures.includes('signedOut') ? 'needsSignIn' : 'pending');
    retry.schedule();
  }

  /** Never rejects: a record that cannot be read now is tried at the next launch. */
  function send() {
    return turns.take(sendAll).catch(() => {});
  }

  return {
    /** `status` is null, 'sending', 'pending', 'needsSignIn' or 'confirmed'. */
    store,
    send,
    profileToWipe: async () => (await read()).profileId,
    noteWiped: () => update(() => ({ profileId: null })),

    async add(profileId, linked) {
      const added = linked ? [{ accountId: linked.accountId, token: linked.token }] : [];
      await update(({ accounts }) => ({ profileId, accounts: [...accounts, ...added] }));
      if (linked) show('sending');
    },

    /** Deletes the signed-in account if it is a pending one, and says whether it was. */
    async finishFor(session) {
      const { accounts } = await read();
      const isPending = accounts.some(({ accountId }) => accountId === session.accountId);
      if (isPending) await deleteAccount(session);
      return isPending;
    },
  };
}
