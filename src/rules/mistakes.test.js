import { course } from '../../test/support/builtCourse';
import { queueAfter, withNewOrder } from './mistakes';

const queueOf = (names) =>
  [...names].map((questionId) => ({ questionId, resolvedCorrectCount: 0, timesPractised: 0 }));

function sitting(names, outcomes) {
  let queue = queueOf(names);
  let asked = '';
  for (const outcome of outcomes) {
    asked += queue[0].questionId;
    queue = queueAfter(queue, outcome === '+');
  }
  return { asked, left: queue.length };
}

test.each([
  ['a', '++', 'aa', 0],
  ['a', '+-+', 'aaa', 1],
  ['ab', '++++', 'abab', 0],
  ['abcdef', '+++++', 'abcda', 5],
])('mistakes %s answered %s are asked as %s', (names, outcomes, asked, left) => {
  expect(sitting(names, outcomes)).toEqual({ asked, left });
});

test.each(['mcq', 'numericChoice'])('each showing of a missed %s has a new order', (type) => {
  const [question] = course.variants(course.templates().find((entry) => entry.type === type).id);
  const showings = [question, ...[0, 1, 2, 3, 4].map((time) => withNewOrder(question, time))];
  const orders = showings.map(({ options }) => options.map(({ id }) => id));

  orders.slice(1).forEach((order, index) => {
    expect(order).not.toEqual(orders[index]);
    expect([...order].sort()).toEqual([...orders[0]].sort());
  });
});
