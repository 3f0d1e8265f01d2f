import { useSpoken } from '@/Components/Math';
import { useTranslation } from '@/i18n';

const LETTERS = 'ABCDEFGHIJ';

export const optionById = (question, id) => question.options.find((option) => option.id === id);

export const letterOf = (question, option) => LETTERS[question.options.indexOf(option)];

/** About how many characters wide the longest option prints, with a TeX command as one. */
export function longestLength(options) {
  const printed = ({ text }) => text.replace(/\\[()]|[{}^_]/g, '').replace(/\\[a-z]+/gi, 'x');
  return Math.max(...options.map((option) => (option.figure ? Infinity : printed(option).length)));
}

/** `say(option)` puts an option into words, and `withState` adds what its tone shows. */
export function useOptionWords() {
  const { t } = useTranslation();
  const spoken = useSpoken();
  return {
    say: (option) => spoken(option.text || option.figure.description),
    withState: (option, state) =>
      ['right', 'wrong', 'crossedOut'].includes(state)
        ? t(`question.option.${state}`, { option })
        : option,
  };
}
