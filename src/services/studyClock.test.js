import { createStudentPhone } from '../../test/support/testPhone';

let phone;
let clock;

const wait = (seconds) => (phone.time += seconds * 1000);
const log = () => phone.rows('SELECT date, seconds FROM studyLog ORDER BY date');

beforeEach(async () => {
  phone = await createStudentPhone();
  phone.time = new Date(2027, 0, 4, 15).getTime();
  clock = phone.services.studyClock;
});

test('time counts up to two minutes after the last touch', async () => {
  const stop = clock.start();
  wait(90);
  clock.touch();
  wait(600);
  clock.touch();
  wait(5);
  await stop();

  expect(await log()).toEqual([{ date: '2027-01-04', seconds: 90 + 120 + 5 }]);
});

test('time away from study screens does not count, and stacked screens count once', async () => {
  const stops = [clock.start(), clock.start()];
  wait(10);
  await Promise.all(stops.map((stop) => stop()));
  wait(60);
  const stop = clock.start();
  wait(7);
  await stop();

  expect(await log()).toMatchObject([{ seconds: 17 }]);
});

test('time splits at midnight', async () => {
  phone.time = new Date(2027, 0, 4, 23, 59, 30).getTime();
  const stop = clock.start();
  wait(100);
  await stop();

  expect(await log()).toEqual([
    { date: '2027-01-04', seconds: 30 },
    { date: '2027-01-05', seconds: 70 },
  ]);
});

test('a clock set back takes nothing away', async () => {
  const stop = clock.start();
  wait(30);
  clock.touch();
  wait(-3600);
  clock.touch();
  wait(15);
  await stop();

  expect(await log()).toMatchObject([{ seconds: 45 }]);
});

test('seconds that could not be saved go with the next save', async () => {
  const stop = clock.start();
  wait(40);
  phone.sqlite.failWhen = (sql) => sql.includes('INTO studyLog');
  await stop();
  phone.sqlite.failWhen = () => false;
  await clock.start()();

  expect(await log()).toMatchObject([{ seconds: 40 }]);
});
