const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const APP_ID = 'app.handful.facts';
const BRAND_BACKGROUND = '#0A1628';
const LOCALES = ['en', 'ar', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'ko', 'pt', 'tr', 'zh-Hans'];
const STORAGE_LIMIT_MB = 64;

const flagEmail = process.env.HANDFUL_FLAG_EMAIL || undefined;
if (process.env.EAS_BUILD_PROFILE === 'production' && !flagEmail) {
  throw new Error('A production build requires HANDFUL_FLAG_EMAIL, the address for flag reports');
}

/** AsyncStorage allows 6 MB on Android by default, and a restore holds two copies of the data. */
function withStorageLimit(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((property) => property.key !== key),
      { type: 'property', key, value: String(STORAGE_LIMIT_MB) },
    ];
    return gradle;
  });
}

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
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
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one is listed before the plugin whose change it removes.
    withoutPushEntitlement,
    withStorageLimit,
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    'expo-mail-composer',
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
  extra: { flagEmail },
};
