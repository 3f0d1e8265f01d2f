export * from './ReferenceButton';
