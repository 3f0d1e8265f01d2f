import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createQueue } from '../../src/utils/queue.js';

/**
 * The dev API in a process of its own: for Jest, which cannot load Nest, for races and for
 * measuring. Call it from the repository's root, since Jest has no import.meta to find it by.
 */
export async function forkApi(options = {}) {
  const child = fork('test/support/forkedApi.js', [JSON.stringify(options)], { execArgv: [] });
  const exited = once(child, 'exit');
  const inTurn = createQueue();

  async function nextMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (!child.connected) throw new Error('The API has stopped.');
    return message;
  }

  const call = (method, argument) =>
    inTurn(() => {
      child.send({ method, argument });
      return nextMessage();
    });

  return {
    url: await nextMessage(),
    idTokenFor: (account) => call('idTokenFor', account),
    peakKilobytes: () => call('peakKilobytes'),
    async close() {
      child.kill();
      await exited;
    },
  };
}
