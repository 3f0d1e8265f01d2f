import { MAX_PACK_BYTES } from '@/course';
import { CodedError } from '@/utils/CodedError';

export function createPacksApi(client, { trustsUrl }) {
  return {
    async latest(language) {
      const { data } = await client.get(`/packs/${language}/latest`).catch((cause) => {
        throw new CodedError(cause.response ? 'server' : 'offline', { cause });
      });
      const { version, sizeBytes, sha256, url } = data ?? {};
      const wellFormed =
        typeof version === 'string' &&
        Number.isInteger(sizeBytes) &&
        /^[0-9a-f]{64}$/.test(sha256) &&
        trustsUrl(url);
      if (!wellFormed) throw new CodedError('server');
      if (sizeBytes > MAX_PACK_BYTES) throw new CodedError('tooLarge');
      return { language, version, sizeBytes, sha256, url };
    },
  };
}
