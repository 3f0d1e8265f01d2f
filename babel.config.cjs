// dev/ is an Expo project of its own that shares this file, so aliases start from here.
const aliases = { cwd: __dirname, alias: { '@': './src' } };

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    plugins: [['module-resolver', aliases]],
    // Metro handles import() itself. Jest runs CommonJS and cannot.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
