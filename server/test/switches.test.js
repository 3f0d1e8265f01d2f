import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import request from 'supertest';
import { apiForSuite } from './support/suites.js';

describe('the dev switches', () => {
  const api = apiForSuite('memory');
  const press = (form) => request(api.url).post('/dev').type('form').send(form).expect(303);
  const health = () => request(api.url).get('/health');

  it('make the API fail, vanish or stall, while their own page keeps working', async () => {
    await press('failing=true');
    await health().expect(500);
    await press('failing=false&offline=true');
    await assert.rejects(health(), { code: 'ECONNRESET' });
    await request(api.url)
      .get('/dev')
      .expect(200, /name="offline" value="true" aria-pressed="true"/);
    await press('offline=false&delayMs=20000');
    await assert.rejects(health().timeout(200), { code: 'ECONNABORTED' });
    await press('delayMs=0');
    await health().expect(200);
  });

  it('tell the fake Purchases what to answer', async () => {
    await press('purchase="notOwned"');
    const { body } = await request(api.url).get('/dev/switches');
    assert.equal(body.purchase, 'notOwned');
  });
});
