import { SOURCE_LANGUAGE, entryNames, sectionNames } from '../../src/course/format.js';
import { resolve } from '../../src/course/resolve.js';
import { mapValues } from '../builder/encode.js';
import { contextOf, keyOf } from './keys.js';

const SHARED_FILE = 'shared';
const GLOSSARY = 'glossary';

const ROLES_BY_FIELD = {
  translation: 'term',
  meaning: 'meaning',
  story: 'story',
  worked: 'worked step',
  review: 'review',
  prompt: 'prompt',
  options: 'option',
  whyWrong: 'mistake',
  hints: 'hint',
  solutionSteps: 'solution',
  picture: 'label',
  figure: 'label',
  description: 'description',
};

/** Calls `visit(messageId, values, role)` for each message in packed data, in reading order. */
function visitMessages(node, role, visit) {
  if (node === null || typeof node !== 'object') return;
  for (const [field, child] of Object.entries(node.$prose ?? node)) {
    if (node.$prose && Array.isArray(child)) visit(...child, role);
    visitMessages(child, ROLES_BY_FIELD[field] ?? role, visit);
  }
}

/**
 * Everything there is to translate in the English pack's sections, once each and in course order:
 * `{ key, english, context, file, place, role, examples }`. `place` and `role` tell of its first use.
 */
export function extractMessages(sections) {
  const messages = new Map();

  function addSection(section, { place, file }) {
    const strings = sections[section][entryNames.strings];
    const exampleOf = (part) => resolve({ $prose: [part] }, { strings, language: SOURCE_LANGUAGE });

    visitMessages(sections[section], undefined, (messageId, values, role) => {
      const english = strings[messageId];
      const context = contextOf(english, section);
      const key = keyOf({ english, context });
      if (!messages.has(key)) {
        const examples = mapValues(values, exampleOf);
        messages.set(key, { key, english, context, file, place, role, examples });
      }
      if (messages.get(key).file !== file) messages.get(key).file = SHARED_FILE;
    });
  }

  addSection(sectionNames.glossary, { place: GLOSSARY, file: GLOSSARY });
  for (const { id, unitId } of sections[sectionNames.course][entryNames.catalogue].lessons) {
    addSection(sectionNames.lesson(id), { place: id, file: unitId });
  }
  return [...messages.values()];
}
