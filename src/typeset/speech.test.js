import { useTranslation } from '../i18n';
import { speakMath } from './speech';
import { typeset } from './typeset';

const { t } = useTranslation.getState();
const say = (phrase, values) => t(`math.${phrase}`, values);
const tex = String.raw;

test.each([
  ['-3-(-5)=2', 'negative 3 minus open parenthesis negative 5 close parenthesis equals 2'],
  [tex`x\class{changed}{-3}\le 4\cdot 2`, 'x minus 3 is less than or equal to 4 times 2'],
  ['x^2-y^3', 'x squared minus y cubed'],
  ['2^{-4}', '2 to the power negative 4'],
  ['2^{x+1}+1', '2 to the power x plus 1, end of power plus 1'],
  [tex`\frac{2}{3}x`, '2 over 3 x'],
  [tex`\frac{2}{3x}`, 'the fraction 2, over 3 x, end of fraction'],
  [tex`\sqrt{x}+1`, 'the square root of x plus 1'],
  [tex`\sqrt{x+1}`, 'the square root of x plus 1, end of root'],
  [tex`\sqrt[3]{8}`, 'the cube root of 8'],
  ['|-4|-1', 'the absolute value of negative 4, end of absolute value minus 1'],
  ['f(-2)=y_1', 'f of negative 2 equals y sub 1'],
  ['f(g(2))', 'f of open parenthesis g of 2 close parenthesis'],
  [tex`\sin 30^\circ`, 'sine 30 degrees'],
  [tex`\overline{AB}\perp\overleftrightarrow{CD}`, 'segment A B is perpendicular to line C D'],
  [tex`\triangle ABC\sim\triangle DEF`, 'triangle A B C is similar to triangle D E F'],
  [tex`15\%\times\$1{,}200`, '15 percent times $1,200'],
  [tex`\begin{cases}x=1\\y=\pi\end{cases}`, 'x equals 1; y equals pi'],
])('%s is read as "%s"', (source, words) => {
  expect(speakMath(typeset(source).meaning, say)).toBe(words);
});
