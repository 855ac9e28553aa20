const { expo } = require('../app.json');

module.exports = {
  ...expo,
  plugins: [],
  icon: '../assets/icon.png',
  platforms: ['web', 'ios', 'android'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
  // The routes, and so their types, belong to the root project.
  experiments: { ...expo.experiments, typedRoutes: false },
};
