import { execFileSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { insertReactHostStart } from '@/app.config';
import { runExpo } from '@/dev/expoCli';

async function introspectConfiguration(environment = {}) {
  const output = await runExpo('.', ['config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ...environment,
  });
  const configuration = JSON.parse(output);
  const { ios, android } = configuration._internal.modResults;
  return {
    configuration,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

const { configuration, infoPlist, entitlements, manifest } = await introspectConfiguration();

describe('iOS', () => {
  it('enables only the location and processing background modes', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['location', 'processing']);
  });

  it("describes only the permissions in use, in Dockmile's own words", () => {
    // expo-dev-client removes its local-network text from release builds.
    const { NSLocalNetworkUsageDescription, ...releaseEntries } = infoPlist;
    const descriptions = Object.entries(releaseEntries).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('POD'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('load'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('dispatcher'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('dispatcher'),
    });
  });

  it('has no push entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('declares location, financial and contact data in the privacy manifest', () => {
    const dataTypes = configuration.ios.privacyManifests.NSPrivacyCollectedDataTypes.map((entry) =>
      entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    );

    expect(dataTypes).toEqual(
      expect.arrayContaining(['PreciseLocation', 'OtherFinancialInfo', 'EmailAddress']),
    );
  });
});

describe('insertReactHostStart', () => {
  const templateSource = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );

  it("starts the host in didFinishLaunching of Expo's template", () => {
    expect(insertReactHostStart(templateSource)).toMatch(
      /let factory = .*initializeReactHost.*return super\.application/s,
    );
  });

  it('changes nothing in a second prebuild', () => {
    const source = insertReactHostStart(templateSource);

    expect(insertReactHostStart(source)).toBe(source);
  });

  it('throws for an AppDelegate without the factory', () => {
    expect(() => insertReactHostStart('class AppDelegate {}')).toThrow('lacks the expected line');
  });
});

describe('Android', () => {
  it('requests only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissions.toSorted()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      // expo-image-picker needs this one to open the camera below Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from the merged manifest', (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    });
  });

  it('tells the app that it has no Google Maps key by default', () => {
    expect(configuration.extra.hasAndroidGoogleMapsKey).toBe(false);
  });

  it('puts ANDROID_GOOGLE_MAPS_API_KEY in the manifest', async () => {
    const configured = await introspectConfiguration({
      ANDROID_GOOGLE_MAPS_API_KEY: 'example-key',
    });

    expect(configured.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'example-key' },
    });
  });
});

it.each(['', 'http://api.example.com'])(
  'fails a production build with the API address %j',
  async (apiUrl) => {
    const exporting = runExpo('.', ['export', '--platform', 'ios'], {
      EXPO_PUBLIC_API_URL: apiUrl,
    });

    await expect(exporting).rejects.toThrow('needs EXPO_PUBLIC_API_URL to be an https address');
  },
);
