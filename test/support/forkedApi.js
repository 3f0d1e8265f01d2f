import { startApi } from '../../dev/api/startApi.js';

const api = await startApi(JSON.parse(process.argv[2]));
const methods = { idTokenFor: api.idTokenFor, peakKilobytes: () => process.resourceUsage().maxRSS };

process.on('message', async ({ method, argument }) =>
  process.send(await methods[method](argument)),
);
process.on('disconnect', api.close);
process.send(api.url);
