import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MOBILE_DIR, ROOT } from '../../../scripts/paths';
import { dependencies } from '../package.json';
import { linkedSwiftModules, runExpo } from './expo';

const MODULES = join(ROOT, 'node_modules');
const CONFIGURATION = ['app.config.ts', 'assets', 'buildSettings.js', 'package.json', 'plugins'];

const project = mkdtempSync(join(tmpdir(), 'steadwell-prebuild-'));

function generated(path: string) {
  return readFileSync(join(project, path), 'utf8');
}

function notifeeSource(path: string) {
  return readFileSync(join(MODULES, '@notifee/react-native', path), 'utf8');
}

beforeAll(async () => {
  for (const name of CONFIGURATION) cpSync(join(MOBILE_DIR, name), join(project, name), { recursive: true });
  symlinkSync(MODULES, join(project, 'node_modules'), 'junction');
  await runExpo(project, ['prebuild', '--no-install', '--template', join(MODULES, 'expo/template.tgz')]);
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  const manifest = () => generated('android/app/src/main/AndroidManifest.xml');

  /** What is left once Gradle has merged the libraries' manifests into the app's. */
  function mergedPermissions() {
    const libraries = Object.keys(dependencies)
      .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
    const tags = [
      ...[manifest(), ...libraries].join('').matchAll(/<uses-permission\s[^>]*?name="[\w.]+\.(\w+)"[^>]*>/g),
    ];
    const removed = tags.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
    return [...new Set(tags.map(([, name]) => name))].filter((name) => !removed.includes(name)).sort();
  }

  it('asks only for the permissions that the app uses', () => {
    expect(mergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps records and files out of backups and phone-to-phone transfers', () => {
    expect(manifest()).toContain('android:allowBackup="false"');

    const rules = manifest().match(/android:dataExtractionRules="@(xml\/\w+)"/)?.[1];
    const included = readFileSync(
      join(MODULES, `expo-secure-store/android/src/main/res/${rules}.xml`),
      'utf8',
    ).match(/<include domain="\w+"/g);
    expect(included).toEqual(['<include domain="sharedpref"', '<include domain="sharedpref"']);
  });

  it('allows no unencrypted traffic in a release', () => {
    expect(manifest()).not.toContain('usesCleartextTraffic');
  });

  it('has notifee set its alarms again after an update', () => {
    expect(manifest()).toMatch(/"\.UpdateReceiver"[^/]+android\.intent\.action\.MY_PACKAGE_REPLACED/);
    expect(generated('android/app/src/main/java/app/steadwell/UpdateReceiver.kt')).toMatch(
      /^package app\.steadwell\n.*class UpdateReceiver : RebootBroadcastReceiver/s,
    );
    expect(notifeeSource('android/src/main/java/app/notifee/core/RebootBroadcastReceiver.java')).toMatch(
      /public class RebootBroadcastReceiver .*public void onReceive.*ACTION_BOOT_COMPLETED/s,
    );
  });

  it('is offered for one or several shared PDFs and pictures, in the task that is running', () => {
    const filters = manifest()
      .split('<intent-filter')
      .filter((filter) => filter.includes('action.SEND'));
    expect(filters.map((filter) => filter.match(/SEND\w*|(?<=mimeType=")[^"]+/g))).toEqual([
      ['SEND', 'application/pdf', 'image/*'],
      ['SEND_MULTIPLE', 'application/pdf', 'image/*'],
    ]);
    expect(manifest()).toContain('android:launchMode="singleTask"');
  });

  it('turns with the phone', () => {
    expect(manifest()).not.toContain('android:screenOrientation');
  });

  it('has room for years of history', () => {
    expect(generated('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  it('has its own id, links and icons', () => {
    expect(generated('android/app/build.gradle')).toContain("applicationId 'app.steadwell'");
    expect(manifest()).toContain('android:scheme="steadwell"');
    expect(generated('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(generated('android/app/src/main/res/drawable-xxxhdpi/ic_notification.png')).toContain('PNG');
  });
});

describe('the iOS project', () => {
  const plist = (name: string) => generated(`ios/Steadwell/${name}`).replace(/>\s+</g, '><');

  it('asks for the camera, Face ID and photos in its own words, and for nothing else', () => {
    const reasons = [...plist('Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(\S+)/g)];
    expect(reasons.map(([, subject, firstWord]) => [subject, firstWord]).sort()).toEqual([
      ['Camera', 'Steadwell'],
      ['FaceID', 'Steadwell'],
      ['PhotoLibrary', 'Steadwell'],
    ]);
  });

  it('keeps records and files out of backups and the Files app', () => {
    expect(plist('Info.plist')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    expect(plist('Info.plist')).not.toContain('UIFileSharingEnabled');
    expect(generated('ios/Steadwell/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true/,
    );
  });

  it('allows no unencrypted traffic beyond the local network', () => {
    expect(plist('Info.plist')).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });

  it('may renew reminders in the background, and sound them during a Focus', () => {
    expect(plist('Info.plist')).toMatch(
      /<key>UIBackgroundModes<\/key><array>(<string>\w+<\/string>)*<string>processing</,
    );
    expect(plist('Info.plist')).toContain('BGTaskSchedulerPermittedIdentifiers');
    expect(plist('Steadwell.entitlements')).toContain('usernotifications.time-sensitive</key><true/>');
  });

  it('adopts scenes, and starts React Native without one through a method that it has', () => {
    const delegate = generated('ios/Steadwell/AppDelegate.swift');
    const header = readFileSync(
      join(MODULES, 'react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
      'utf8',
    );

    expect(plist('Info.plist')).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate<',
    );
    expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
    expect(delegate).toMatch(
      /let factory = .*initializeReactHost\(\s*launchOptions:.*bundleConfiguration:.*devMenuConfiguration:/s,
    );
    expect(header).toMatch(
      /initializeReactHostWithLaunchOptions:[^:]+bundleConfiguration:[^:]+devMenuConfiguration:[^:]+;/,
    );
  });

  it('links the modules that repeat an alert, lock the app and hide it in the switcher', async () => {
    expect(await linkedSwiftModules()).toEqual(
      expect.arrayContaining(['DailyRepeatModule', 'LocalAuthenticationModule', 'ScreenCaptureModule']),
    );
  });

  it('has a share extension for PDFs and pictures, in one app group with the app', () => {
    const extension = (name: string) => generated(`ios/expo-sharing-extension/${name}`);

    expect(extension('Info.plist')).toMatch(/NSExtensionActivationRule.*com\.adobe\.pdf.*public\.image/s);
    expect(extension('expo-sharing-extension.entitlements')).toContain('group.app.steadwell');
    expect(plist('Steadwell.entitlements')).toContain('group.app.steadwell');
    expect(generated('ios/Steadwell.xcodeproj/project.pbxproj')).toContain('app.steadwell.share');
  });

  it('turns with the phone', () => {
    expect(plist('Info.plist')).toMatch(
      /UISupportedInterfaceOrientations<\/key><array>(<string>\w+<\/string>)*<string>\w+LandscapeLeft/,
    );
  });

  it('asks for time to record a reminder’s button, around a method that notifee has', () => {
    const delegate = generated('ios/Steadwell/AppDelegate.swift');
    const [, selector, className] = delegate.match(
      /NSSelectorFromString\("(.+?)"\).*NSClassFromString\("(\w+)"\).*beginBackgroundTask/s,
    )!;

    expect(notifeeSource('ios/NotifeeCore/NotifeeCore+UNUserNotificationCenter.m')).toMatch(
      new RegExp(
        `@implementation ${className}\\n.*- \\(void\\)${selector!.replaceAll(':', ':[^:{]+')}{`,
        's',
      ),
    );
  });
});
