import { fetchOverHttp } from '../support/apiLine';
import { mostXpFor } from './mostXp';

const LOST = 'A confirmed answer was lost';
const PAID_TWICE = 'XP was paid twice';
const REPLACED = 'A backup was replaced without a choice';
const RETURNED = 'Something deleted returned';

const keyOf = ({ sessionId, questionId }) => `${sessionId} ${questionId}`;
const missingFrom = (held, wanted) => wanted.filter((key) => !held.includes(key));
const answersIn = async (reply) => JSON.parse(await reply.text()).tables.attempts.map(keyOf);
const attemptsOn = (phone) => phone.rows('SELECT * FROM attempts ORDER BY rowid');

async function answersOn(phone) {
  const drafts = await phone.rows(`
    SELECT test.id AS sessionId, questionIds ->> item.key AS questionId
    FROM testSessions AS test, json_each(items) AS item
    WHERE status = 'active' AND item.value ->> 'answeredAt'`);
  return [...(await attemptsOn(phone)), ...drafts].map(keyOf);
}

async function leftoversOn(phone) {
  const leftovers = [...(await phone.platform.files.list()), ...phone.outbox.chunks];
  for (const { name } of await phone.rows("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    leftovers.push(...(await phone.rows(`SELECT * FROM ${name}`)));
  }
  return leftovers;
}

/** Remembers what the student was told and chose, and holds the four invariants against it. */
export function createWitness(apiUrl) {
  const story = [];
  const broken = [];
  const views = new Map();
  const accountsByToken = new Map();
  const backupsByAccount = new Map();
  const answersByRevision = new Map();
  const finishedRunIds = new Set();

  function viewOf(phone) {
    const blank = { confirmed: [], offered: [], givenUp: [], deletedAccounts: [] };
    if (!views.has(phone)) views.set(phone, blank);
    return views.get(phone);
  }

  function expectNone(found, invariant, where) {
    if (found.length > 0) broken.push(`${invariant}: ${found.length} ${where}`);
  }

  async function sawUpload(phone, accountId, { Authorization }) {
    const stored = await fetchOverHttp(`${apiUrl}/snapshot`, { headers: { Authorization } });
    const answers = await answersIn(stored);
    const dropped = missingFrom(answers, backupsByAccount.get(accountId) ?? []);
    expectNone(missingFrom(viewOf(phone).givenUp, dropped), REPLACED, `dropped by ${phone.name}`);
    backupsByAccount.set(accountId, answers);
    answersByRevision.set(`${accountId} ${stored.headers.get('X-Snapshot-Revision')}`, answers);
  }

  return {
    story,
    broken,
    note: (phone, text) => story.push(`${phone.name}: ${text}`),
    confirmed: (phone, answer) => viewOf(phone).confirmed.push(keyOf(answer)),
    tappedFinish: (run) => finishedRunIds.add(run.id),
    choseToKeepPhone: (phone) => viewOf(phone).givenUp.push(...viewOf(phone).offered),

    /** A restore that was cut short leaves the old progress or the backup's, never a mix. */
    choseToRestore(phone) {
      const { offered } = viewOf(phone);
      return async ({ wasConfirmed }) => {
        const isRestored = String(await answersOn(phone)) === String(offered);
        if (wasConfirmed || isRestored) viewOf(phone).confirmed = [...offered];
      };
    },

    async deleted(phone, accountId) {
      const view = viewOf(phone);
      view.confirmed = [];
      if (accountId) view.deletedAccounts.push(accountId);
      expectNone(await leftoversOn(phone), RETURNED, `rows or files on ${phone.name}`);
    },

    async sawExchange({ phone, path, options, reply }) {
      if (reply.status !== 200) return;
      if (path === '/auth/google') {
        const { token, accountId } = JSON.parse(await reply.text());
        accountsByToken.set(`Bearer ${token}`, accountId);
        return;
      }
      const accountId = accountsByToken.get(options.headers.Authorization);
      if (options.method === 'PUT') await sawUpload(phone, accountId, options.headers);
    },

    async sawReply({ phone, options, reply }) {
      if (options.method === 'GET' && reply.status === 200) {
        viewOf(phone).offered = await answersIn(reply);
      }
    },

    async checkPhone(phone) {
      const { confirmed, deletedAccounts } = viewOf(phone);
      expectNone(missingFrom(await answersOn(phone), confirmed), LOST, `on ${phone.name}`);

      const [{ xp, remoteUserId } = {}] = await phone.rows('SELECT * FROM profile');
      const paused = (await phone.rows('SELECT id FROM lessonRuns')).map(({ id }) => id);
      const most = mostXpFor(await attemptsOn(phone), missingFrom(paused, [...finishedRunIds]));
      if (xp > most) broken.push(`${PAID_TWICE}: ${phone.name} has ${xp} and earned ${most}`);
      if (deletedAccounts.includes(remoteUserId)) broken.push(`${RETURNED}: ${phone.name}'s link`);
    },

    /** Once the faults have stopped, a phone that reports no problem has been backed up whole. */
    async checkBackedUp(phone) {
      const [link] = await phone.rows('SELECT * FROM profile WHERE remoteUserId IS NOT NULL');
      if (!link || phone.services.backup.store.getState().problem === 'conflict') return;
      const stored = answersByRevision.get(`${link.remoteUserId} ${link.backupRevision}`) ?? [];
      const answers = (await attemptsOn(phone)).map(keyOf);
      expectNone(missingFrom(stored, answers), LOST, `never backed up from ${phone.name}`);
    },

    checkNotDeleted(accountId) {
      const deleted = [...views.values()].flatMap((view) => view.deletedAccounts);
      if (deleted.includes(accountId)) broken.push(`${RETURNED}: the account is on the server`);
    },
  };
}
