const path = require('node:path');

// Absolute, because the dev entry is an Expo project of its own that shares this file.
const alias = {
  '@': path.join(__dirname, 'src'),
  '@assets': path.join(__dirname, 'assets'),
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [['module-resolver', { alias }]],
    // Metro handles import() itself. Jest runs CommonJS and cannot.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
