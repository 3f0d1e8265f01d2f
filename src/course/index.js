export { PackError, lessonIdOf, templateIdOf } from './format.js';
export { MAX_PACK_BYTES, openPack, openStarter } from './openPack.js';
