import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAppDelegate, withInfoPlist } from 'expo/config-plugins';

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'OtherFinancialInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
];

// The reason codes that React Native and the native modules in use declare for themselves.
const REASON_CODES_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    }),
  ),
};

// Gradle merges these in from the template and from the dependencies of Expo's modules.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from expo-notifications' ShortcutBadger.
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

/** expo-task-manager always adds the `fetch` background mode, which no task here uses. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

const FACTORY_ASSIGNMENT_SWIFT = 'reactNativeFactory = factory\n';
// After a user's launch the scene has started the host by then, and the call does nothing. In a
// debug build, expo-dev-client starts the host.
const START_REACT_HOST_SWIFT = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif
`;

export function insertReactHostStart(appDelegateSource: string): string {
  if (appDelegateSource.includes(START_REACT_HOST_SWIFT)) return appDelegateSource;
  if (!appDelegateSource.includes(FACTORY_ASSIGNMENT_SWIFT)) {
    throw new Error(`AppDelegate.swift lacks the expected line: ${FACTORY_ASSIGNMENT_SWIFT}`);
  }
  return appDelegateSource.replace(
    FACTORY_ASSIGNMENT_SWIFT,
    FACTORY_ASSIGNMENT_SWIFT + START_REACT_HOST_SWIFT,
  );
}

/**
 * Expo's template starts React Native only when a scene connects. iOS connects none when it
 * launches the app for a location update or the background task, so neither task would run.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = insertReactHostStart(delegateConfig.modResults.contents);
    return delegateConfig;
  });

function assertHttpsApiUrl(apiUrl = ''): void {
  if (URL.parse(apiUrl)?.protocol === 'https:') return;
  throw new Error(
    `A production build needs EXPO_PUBLIC_API_URL to be an https address, such as https://api.example.com: value="${apiUrl}"`,
  );
}

/** Adds the computed parts to the static configuration in app.json. */
export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
  const appConfig: ExpoConfig = {
    ...(config as ExpoConfig),
    ios: { ...config.ios, privacyManifests },
    android: { ...config.android, blockedPermissions: UNUSED_ANDROID_PERMISSIONS },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasAndroidGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
  return withBackgroundLaunch(withoutBackgroundFetch(appConfig));
}
