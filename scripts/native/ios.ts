import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'plist';
import { captures, linking, missingFrom, textOf } from './project';

const GROUP = 'group.app.dawnline';

const plistOf = (file: string): Record<string, unknown> =>
  parse(textOf(file)) as Record<string, unknown>;

export function checkIos(): void {
  test('has the app, the widgets and the watch app as targets', () => {
    const project = textOf('ios/Dawnline.xcodeproj/project.pbxproj');
    const identifiers = new Set(captures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g));
    assert.deepEqual([...identifiers].sort(), [
      'app.dawnline',
      'app.dawnline.watchkitapp',
      'app.dawnline.widgets',
    ]);
    assert.match(project, /SDKROOT = watchos/);
    assert.match(project, /WKCompanionAppBundleIdentifier = "?app\.dawnline"?;/);
    assert.match(
      textOf('ios/ExpoWidgetsTarget/DawnScore.swift'),
      /\.systemSmall, \.accessoryCircular/,
    );
    assert.match(textOf('ios/ExpoWidgetsTarget/LastNight.swift'), /\.systemSmall/);
  });

  test('has these entitlements, and so none for push or iCloud documents', () => {
    assert.deepEqual(plistOf('ios/Dawnline/Dawnline.entitlements'), {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      'com.apple.security.application-groups': [GROUP],
    });
    assert.deepEqual(plistOf('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), {
      'com.apple.security.application-groups': [GROUP],
    });
    assert.ok(textOf('modules/glance/ios/SharedSnapshot.swift').includes(`"${GROUP}"`));
  });

  test('keeps storage out of backups, and says that it never writes health data', () => {
    const info = plistOf('ios/Dawnline/Info.plist');
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
    assert.match(String(info.NSHealthUpdateUsageDescription), /never writes/);
    assert.deepEqual(info.UIBackgroundModes, ['fetch', 'processing']);
    assert.deepEqual(info.UIRequiredDeviceCapabilities, ['arm64']);
  });

  test('builds its bundle with the source map apart, as the size check measures it', () => {
    assert.match(textOf('ios/.xcode.env'), /^export SOURCEMAP_FILE=/m);
  });

  test('links its modules, and builds the patched background task from source', () => {
    const { linked, fromSource } = linking('ios');
    const wanted = [
      'glance',
      'on-device-model',
      'settings-store',
      'expo-widgets',
      '@kingstinct/react-native-healthkit',
    ];
    assert.deepEqual(missingFrom(linked, wanted), []);
    assert.ok(fromSource.includes('expo-background-task'));
    const scheduler = textOf('node_modules/expo-background-task/ios/BackgroundTaskScheduler.swift');
    assert.deepEqual(captures(scheduler, /requiresNetworkConnectivity = (\w+)/g), ['false']);
  });
}
