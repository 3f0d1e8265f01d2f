import { openDatabase } from '@/db/database';

import { createAdviceService } from './advice/adviceService';
import { createExtrasService } from './advice/extrasService';
import { createApiClient } from './api/apiClient';
import { openAccountServices } from './backup/openAccountServices';
import { openLanguageService } from './languageService';
import { createLedger } from './ledger';
import { createLessonService } from './lessonService';
import { createPackService } from './packs/packService';
import { createPracticeService } from './practiceService';
import { createProfileService } from './profileService';
import { createProgressService } from './progressService';
import { createStudyClock } from './studyClock';
import { createTestService } from './tests/testService';

/** Opens the device's data and wires every service to the platform it is handed. */
export async function createServices(platform) {
  const db = await openDatabase(await platform.openDatabase());
  const client = createApiClient(platform);
  const packs = createPackService({ db, platform, client });
  const ledger = createLedger({ platform, packs });
  const account = await openAccountServices({ db, platform, client, packs, ledger });
  const shared = { db, platform, client, packs, ledger, backup: account.backup };
  const language = await openLanguageService(shared);
  account.onProgressReplaced(language.reload);
  const studyClock = createStudyClock(shared);
  account.onProgressReplaced(studyClock.forgetUnsaved);

  const extras = createExtrasService(shared);
  const tests = createTestService(shared);
  await tests.reload();
  account.onProgressReplaced(tests.reload);
  // A test may have kept the course on the only pack that holds its questions.
  tests.store.subscribe((now, before) => before.session && !now.session && packs.releaseTest());

  return {
    now: platform.now,
    newId: platform.newId,
    random: platform.random,
    onDataChanged: db.onCommit,
    onRecorded: ledger.onRecorded,
    about: { appVersion: platform.appVersion, privacyUrl: `${platform.apiUrl}/privacy` },
    share: platform.share,
    purchases: platform.purchases,
    speech: platform.speech,
    packs,
    ...account,
    language,
    profile: createProfileService(shared),
    lessons: createLessonService(shared),
    practice: createPracticeService(shared),
    extras,
    advice: createAdviceService({ ...shared, extras }),
    progress: createProgressService(shared),
    studyClock,
    tests,
  };
}
