import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { captures, linking, missingFrom, nativeFiles, textOf } from './project';

const MAIN = 'android/app/src/main';
const SCHEDULER =
  'node_modules/expo-background-task/android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt';

const ASKED = /<uses-permission[^>]*android:name="([^"]+)"/g;
const REMOVED = /<uses-permission[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g;

export function checkAndroid(): void {
  test('asks for these permissions only, counting its packages’ own', () => {
    const manifest = textOf(`${MAIN}/AndroidManifest.xml`);
    const packages = linking('android').linked.map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    );
    const others = [...packages.filter(existsSync), ...nativeFiles('AndroidManifest.xml')].map(
      textOf,
    );
    const asked = [...new Set(captures(manifest + others.join(''), ASKED))];
    assert.deepEqual(missingFrom(captures(manifest, REMOVED), asked).sort(), [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.health.READ_BLOOD_GLUCOSE',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_NUTRITION',
      'android.permission.health.READ_SLEEP',
    ]);
  });

  test('gives the internet to debug builds only', () => {
    assert.ok(
      captures(textOf(`${MAIN}/AndroidManifest.xml`), REMOVED).includes(
        'android.permission.INTERNET',
      ),
    );
    assert.match(
      textOf('android/app/src/debug/AndroidManifest.xml'),
      /INTERNET" tools:node="replace"/,
    );
    assert.ok(!existsSync('android/app/src/release/AndroidManifest.xml'));
  });

  test('backs up and transfers the settings file alone', () => {
    const manifest = textOf(`${MAIN}/AndroidManifest.xml`);
    const rules = (attribute: string): string =>
      textOf(
        `${MAIN}/res/xml/${captures(manifest, new RegExp(`${attribute}="@xml/(\\w+)"`, 'g'))}.xml`,
      ).replace(/>\s+</g, '><');
    const only = (section: string): string =>
      `<${section}><include domain="sharedpref" path="dawnline_settings.xml"/></${section}>`;
    assert.equal(rules('fullBackupContent'), only('full-backup-content'));
    assert.equal(
      rules('dataExtractionRules'),
      `<data-extraction-rules>${only('cloud-backup')}${only('device-transfer')}</data-extraction-rules>`,
    );
    const writers = nativeFiles('.kt').filter((file) =>
      textOf(file).includes('"dawnline_settings"'),
    );
    assert.deepEqual(writers, nativeFiles('SettingsStoreModule.kt'));
  });

  test('keeps its widgets from other apps', () => {
    const manifest = textOf('modules/glance/android/src/main/AndroidManifest.xml');
    assert.deepEqual(captures(manifest, /android:exported="(\w+)"/g), ['false', 'false']);
  });

  test('has room for years of nights, and the SDK level that Health Connect needs', () => {
    const properties = textOf('android/gradle.properties');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
    assert.match(properties, /^android\.minSdkVersion=26$/m);
  });

  test('links its modules, and builds the patched background task from source', () => {
    const { linked, fromSource } = linking('android');
    assert.deepEqual(
      missingFrom(linked, [
        'glance',
        'policy-link',
        'settings-store',
        'react-native-health-connect',
      ]),
      [],
    );
    assert.ok(!linked.includes('expo-widgets'));
    assert.ok(fromSource.includes('expo-background-task'));
    assert.deepEqual(captures(textOf(SCHEDULER), /\(NetworkType\.(\w+)/g), ['NOT_REQUIRED']);
  });
}
