const { expo } = require('../app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  icon: require.resolve('../assets/icon.png'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
};
