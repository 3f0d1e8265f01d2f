import { localeFaults } from '../../dev/interface/localeFaults';
import { ENGLISH, LANGUAGES } from './languages';
import { englishStrings, loadStrings } from './loadStrings';

const TRANSLATED = LANGUAGES.map(({ tag }) => tag).filter((tag) => tag !== ENGLISH);

test.each(TRANSLATED)(
  '%s has every string, placeholder and plural form, in its script',
  async (tag) => {
    expect(localeFaults(tag, await loadStrings(tag), englishStrings).slice(0, 10)).toEqual([]);
  },
);

describe('the check', () => {
  const english = {
    hello: 'Hello again, dear old %{name}',
    circle: 'A circle is \\(360^\\circ\\).',
    days: { one: '%{count} day', other: '%{count} days' },
  };
  const days = {
    one: '%{count} день',
    few: '%{count} дня',
    many: '%{count} дней',
    other: '%{count} дня',
  };
  const russian = { hello: 'Привет, %{name}', circle: 'Круг: \\(360^\\circ\\).', days };

  test('passes a sound translation', () => {
    expect(localeFaults('ru', russian, english)).toEqual([]);
  });

  test.each([
    [{ hello: undefined }, 'hello is missing'],
    [{ hello: 'Привет' }, 'hello has lost %{name}'],
    [{ hello: '%{name}, привет %{who}' }, 'hello has %{who}'],
    [{ hello: 'Privet, %{name}' }, 'hello is not written in Russian'],
    [{ hello: 'Привет 你, %{name}' }, 'hello has letters that are not Russian: 你'],
    [{ circle: 'Круг.' }, 'circle has lost \\(360^\\circ\\)'],
    [{ days: '%{count} дней' }, 'days needs the plural forms'],
    [{ days: { ...days, few: undefined } }, 'days.few is missing'],
    [{ days: { ...days, one: 'один день' } }, 'days.one has lost %{count}'],
    [{ stale: 'Старое' }, 'stale is not in the English'],
  ])('catches %j', (change, fault) => {
    const faults = localeFaults('ru', { ...russian, ...change }, english);
    expect(faults).toEqual([expect.stringContaining(fault)]);
  });

  test('catches an English sentence passed off as German', () => {
    expect(localeFaults('de', english, english)).toEqual([
      expect.stringContaining('hello is not written in German'),
    ]);
  });
});
