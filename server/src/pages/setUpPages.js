import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

export const VIEWS_DIRECTORY = fileURLToPath(new URL('../../views', import.meta.url));
const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_FILES = [
  'lexend/700Bold/Lexend_700Bold.ttf',
  'lexend/900Black/Lexend_900Black.ttf',
  'plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
];

/** The pages use the app's own fonts, served from here so that a visit tells nobody else. */
export function setUpPages(app) {
  app.setBaseViewsDir(VIEWS_DIRECTORY);
  app.setViewEngine('hbs');
  app.useStaticAssets(PUBLIC_DIRECTORY, { prefix: '/static' });
  for (const file of FONT_FILES) {
    const directory = dirname(require.resolve(`@expo-google-fonts/${file}`));
    app.useStaticAssets(directory, { prefix: '/static/fonts', maxAge: '30d' });
  }
}
