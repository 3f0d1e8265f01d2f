export * from './Explanation';
export * from './PracticeQuestion';
export * from './QuestionView';
