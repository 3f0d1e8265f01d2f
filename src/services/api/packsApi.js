import { MAX_PACK_BYTES } from '@/course';
import { ENGLISH } from '@/i18n/languages';
import { CodedError } from '@/utils/CodedError';

export function createPacksApi(client, { trustsUrl }) {
  /** The newest pack in a language, or the English one if the course is not in that language. */
  async function latest(language) {
    let reply;
    try {
      reply = await client.get(`/packs/${language}/latest`);
    } catch (cause) {
      if (cause.response?.data?.code === 'noPack' && language !== ENGLISH) return latest(ENGLISH);
      throw new CodedError(cause.response ? 'server' : 'offline', { cause });
    }
    const { version, sizeBytes, sha256, url } = reply.data ?? {};
    const wellFormed =
      typeof version === 'string' &&
      Number.isInteger(sizeBytes) &&
      /^[0-9a-f]{64}$/.test(sha256) &&
      trustsUrl(url);
    if (!wellFormed) throw new CodedError('server');
    if (sizeBytes > MAX_PACK_BYTES) throw new CodedError('tooLarge');
    return { language, version, sizeBytes, sha256, url };
  }

  return { latest };
}
