/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'DawnlineWatch',
  displayName: 'Dawnline',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  // The tones of a glance card, in the dark palette.
  colors: { $accent: '#A5B4FC', plain: '#A5B4FC', dawn: '#FBBF24', low: '#FDA4AF', sky: '#2B2587' },
};
