/** @jest-environment ./test/support/zoneEnvironment.cjs */
import { takeLesson } from './support/studying';
import { createStudentPhone } from './support/testPhone';

const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

/** Each lesson is `[zone, wall-clock time there]`. Resolves to the streak after each. */
async function streaksAfter(lessons) {
  const phone = await createStudentPhone();
  const streaks = [];
  for (const [zone, localTime] of lessons) {
    global.setTimeZone(zone);
    phone.time = new Date(localTime).getTime();
    await takeLesson(phone.services, 'signed-numbers');
    streaks.push((await phone.services.progress.streak()).current);
  }
  return streaks;
}

const allIn = (zone, times) => times.map((time) => [zone, time]);

test('the time zone really changes', () => {
  global.setTimeZone('America/Los_Angeles');
  expect(new Date('2027-01-05T20:00').toISOString()).toBe('2027-01-06T04:00:00.000Z');
});

describe.each(ZONES)('in %s', (zone) => {
  test('both ends of the day the US clocks go back are one day', async () => {
    const times = ['2027-11-06T12:00', '2027-11-07T00:10', '2027-11-07T23:50', '2027-11-08T12:00'];
    expect(await streaksAfter(allIn(zone, times))).toEqual([1, 2, 2, 3]);
  });

  test('a morning and the next evening are two days in a row', async () => {
    const times = ['2027-01-04T09:00', '2027-01-05T20:00'];
    expect(await streaksAfter(allIn(zone, times))).toEqual([1, 2]);
  });
});

test('flying west into yesterday neither breaks nor doubles the streak', async () => {
  const trip = [
    ['Asia/Tokyo', '2027-01-04T09:00'],
    ['Asia/Tokyo', '2027-01-05T01:00'],
    ['Pacific/Honolulu', '2027-01-04T15:00'],
    ['Pacific/Honolulu', '2027-01-05T15:00'],
    ['Pacific/Honolulu', '2027-01-06T15:00'],
  ];
  expect(await streaksAfter(trip)).toEqual([1, 2, 2, 2, 3]);
});
