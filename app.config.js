const { version } = require('./package.json');

const APP_ID = 'app.handful.facts';
const BRAND_BACKGROUND = '#0A1628';
const LOCALES = ['en', 'ar', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'ko', 'pt', 'tr', 'zh-Hans'];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

function getFlagEmail() {
  const flagEmail = process.env.HANDFUL_FLAG_EMAIL || undefined;
  if (process.env.EAS_BUILD_PROFILE === 'production' && !flagEmail) {
    throw new Error('A production build requires HANDFUL_FLAG_EMAIL, the address for flag reports');
  }
  if (flagEmail && !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(flagEmail)) {
    throw new Error(`Expected an e-mail address in HANDFUL_FLAG_EMAIL, received "${flagEmail}"`);
  }
  return flagEmail;
}

module.exports = {
  name: 'Handful',
  slug: 'handful',
  scheme: 'handful',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    // Mods run in reverse order, so this one is listed before the plugin whose change it removes.
    './plugins/withoutPushEntitlement',
    './plugins/withoutDataExtraction',
    './plugins/withoutUnusedPermissions',
    './plugins/withStorageLimit',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: '#006C99' }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_BACKGROUND,
      },
    ],
  ],
  extra: { flagEmail: getFlagEmail() },
};
