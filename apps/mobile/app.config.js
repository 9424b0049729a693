module.exports = {
  name: 'Decision Journal',
  slug: 'decision-review-journal',
  scheme: 'decisionjournal',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.decisionreview.journal' },
  android: { package: 'app.decisionreview.journal' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: false }]],
};
