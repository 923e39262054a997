/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'GritstoneWatch',
  displayName: 'Gritstone',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['HealthKit', 'SwiftUI', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
