const QUEUE_KEY = 'backupQueue';
const UPLOAD_EVERY_MS = 5 * 60_000;
const NOTHING_DUE = { due: false, lastUploadAt: null, backedUp: 0 };

/** The upload queue. It only says that an upload is due: the snapshot is read when it is sent. */
export function createDueMarker({ platform, store }) {
  const { settings } = platform;
  let marker = NOTHING_DUE;
  let marks = 0;

  function hold(changes) {
    marker = { ...marker, ...changes };
    store.setState({ due: marker.due });
  }

  async function save(changes) {
    hold(changes);
    // A full disk is when a backup matters most, so the upload goes ahead from memory.
    await settings.setItem(QUEUE_KEY, JSON.stringify(marker)).catch(() => {});
  }

  return {
    isDue: () => marker.due,
    clear: (backedUp = 0) => save({ ...NOTHING_DUE, backedUp }),
    markDueNow: () => save({ due: true, lastUploadAt: null }),

    /** A kill or a full disk can come between an answer and its mark, so `progress` is checked. */
    async load(progress) {
      const stored = JSON.parse(await settings.getItem(QUEUE_KEY)) ?? NOTHING_DUE;
      // A test that expired while the app was closed may have been graded already.
      hold({ ...stored, due: stored.due || marker.due || progress !== stored.backedUp });
    },

    async markDue() {
      marks += 1;
      if (!marker.due) await save({ due: true });
    },

    /** How long the five-minute limit still has to run, even if the clock has been set back. */
    waitMs() {
      if (marker.lastUploadAt === null) return 0;
      hold({ lastUploadAt: Math.min(marker.lastUploadAt, platform.now()) });
      return marker.lastUploadAt + UPLOAD_EVERY_MS - platform.now();
    },

    /** Runs an upload, which gives the progress it held. Whatever is marked meanwhile stays due. */
    async settleWith(upload) {
      const marksBefore = marks;
      const backedUp = await upload();
      await save({ due: marks !== marksBefore, lastUploadAt: platform.now(), backedUp });
    },
  };
}
