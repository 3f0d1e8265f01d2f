import { buildCourse } from '../builder/build.js';

const { index, built } = await buildCourse();

for (const language of built) {
  const { file, sizeBytes } = index[language];
  console.log(`Built ${file}: ${Math.ceil(sizeBytes / 1000)} kB.`);
}
if (built.length === 0) console.log('The course is up to date.');
