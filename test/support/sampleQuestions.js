const sample = (type, fields) => ({
  id: `sample/${type}#1`,
  templateId: `sample/${type}`,
  lessonId: 'sample',
  skillId: 'A1',
  type,
  difficulty: 1,
  inTests: false,
  figure: null,
  options: [],
  hints: ['Undo the last operation first.'],
  solutionSteps: [
    'Subtract \\(5\\) from both sides.\n\\(4x = 28\\)',
    'Divide both sides by \\(4\\).\n\\(x = 7\\)',
  ],
  ...fields,
});

/** One question of each type. */
export const sampleQuestions = {
  mcq: sample('mcq', {
    prompt: 'Which equation has the same solution as \\(4x + 5 = 33\\)?',
    options: [
      { id: 'a', text: '\\(4x = 38\\)', whyWrong: 'That adds 5 instead of subtracting it.' },
      { id: 'b', text: '\\(4x = 28\\)' },
      { id: 'c', text: '\\(9x = 33\\)', whyWrong: 'Only like terms can be added.' },
      { id: 'd', text: '\\(x + 5 = \\frac{33}{4}\\)', whyWrong: 'The 5 must be divided too.' },
    ],
    answer: ['b'],
    hints: ['Undo the last operation first.', 'Take the same amount from both sides.'],
  }),
  numericChoice: sample('numericChoice', {
    prompt: '\\(4x + 5 = 33\\)\nWhat is the value of \\(x\\)?',
    options: [
      { id: 'a', text: '\\(7\\)' },
      { id: 'b', text: '\\(\\frac{19}{2}\\)', whyWrong: 'That adds 5 instead of subtracting it.' },
      { id: 'c', text: '\\(28\\)', whyWrong: 'That stops before dividing.' },
      { id: 'd', text: '\\(112\\)', whyWrong: 'That multiplies instead of dividing.' },
    ],
    answer: ['a'],
  }),
  multiSelect: sample('multiSelect', {
    prompt: 'Which numbers make \\(4x + 5 > 33\\) true?',
    options: [
      { id: 'a', text: '\\(7\\)', whyWrong: 'That makes the two sides equal.' },
      { id: 'b', text: '\\(8\\)' },
      { id: 'c', text: '\\(10\\)' },
    ],
    answer: ['b', 'c'],
  }),
  gridIn: sample('gridIn', {
    prompt: '\\(4x + 5 = 2\\)\nWhat is the value of \\(x\\)?',
    answer: ['-3/4'],
    traps: [{ value: '7/4', whyWrong: 'That adds 5 instead of subtracting it.' }],
    solutionSteps: ['Subtract 5 from both sides.', 'Divide both sides by 4.'],
  }),
  orderSteps: sample('orderSteps', {
    prompt: 'Put the steps for solving \\(4x + 5 = 33\\) in order.',
    options: [
      { id: 'a', text: 'Divide both sides by 4.' },
      { id: 'b', text: 'Check the result in the first equation.' },
      { id: 'c', text: 'Subtract 5 from both sides.' },
    ],
    answer: ['c', 'a', 'b'],
  }),
  matchPairs: sample('matchPairs', {
    prompt: 'Match each equation with its solution.',
    options: [
      { id: 'l1', side: 'left', text: '\\(4x + 5 = 33\\)' },
      { id: 'l2', side: 'left', text: '\\(2x = 1\\)' },
      { id: 'l3', side: 'left', text: '\\(x + 9 = 4\\)' },
      { id: 'r1', side: 'right', text: '\\(-5\\)' },
      { id: 'r2', side: 'right', text: '\\(7\\)' },
      { id: 'r3', side: 'right', text: '\\(\\frac{1}{2}\\)' },
    ],
    answer: ['r2', 'r3', 'r1'],
  }),
};
