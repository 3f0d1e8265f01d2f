import { bind, linksOf } from './bind.js';
import { compile } from './compile.js';
import { near } from './relations.js';
import { lettersOfLinks } from './solutions.js';

/** Measures a, b and c of `ax + by + c = 0` from the equation in whatever form it is printed. */
function coefficientsOf({ left, right }, [first, second]) {
  const sides = [compile(left), compile(right)];
  const gap = (x, y) => {
    const values = { [first]: x, [second]: y };
    return sides[0](values) - sides[1](values);
  };
  const c = gap(0, 0);
  const [a, b] = [gap(1, 0) - c, gap(0, 1) - c];
  if (!near(gap(3.7, -5.3), 3.7 * a - 5.3 * b + c)) throw new Error('solveSystem takes only lines');
  return { a, b, c };
}

/** Two linear equations in two letters: `{ count: 1, x, y }`, `{ count: 0 }` or `{ count: Infinity }`. */
export function solveSystem(equations, values) {
  const links = bind(equations, values).flatMap(linksOf);
  const letters = lettersOfLinks(links);
  if (links.length !== 2 || letters.length !== 2) {
    throw new Error(`solveSystem takes two equations in two letters, not "${equations}"`);
  }
  const [p, q] = links.map((link) => coefficientsOf(link, letters));
  if (near(p.a * q.b, p.b * q.a)) {
    const isSameLine = near(p.a * q.c, p.c * q.a) && near(p.b * q.c, p.c * q.b);
    return { count: isSameLine ? Infinity : 0 };
  }
  const determinant = p.a * q.b - p.b * q.a;
  return {
    count: 1,
    [letters[0]]: (p.b * q.c - p.c * q.b) / determinant,
    [letters[1]]: (p.c * q.a - p.a * q.c) / determinant,
  };
}
