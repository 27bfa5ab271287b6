const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

const { version } = require('./package.json');

const APP_ID = 'app.handful.facts';
const BRAND_BACKGROUND = '#0A1628';
const LOCALES = ['en', 'ar', 'de', 'es', 'fr', 'hi', 'it', 'ja', 'ko', 'pt', 'tr', 'zh-Hans'];
const STORAGE_LIMIT_MB = 64;

/** Libraries add these during the manifest merge, so most are not in the output of prebuild. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The Expo template, expo-file-system, expo-image and expo-network.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Cloud Messaging and the Play install referrer, through expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const PRIVACY_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
`;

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

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
function withoutDataExtraction(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (project) => {
      const directory = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return project;
    },
  ]);
  return withAndroidManifest(configWithRules, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifest;
  });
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this one is listed before the plugin whose change it removes.
    withoutPushEntitlement,
    withoutDataExtraction,
    withStorageLimit,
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
