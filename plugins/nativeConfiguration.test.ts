import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { darkColours, lightColours } from '../src/theme/tokens';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const ICON_DIRECTORY = 'assets/generated';
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const INFO_PLIST = 'ios/Tinge/Info.plist';
const PRIVACY_MANIFEST = 'ios/Tinge/PrivacyInfo.xcprivacy';

/** Prebuild resizes icons in JavaScript, which is several times slower from full-size sources. */
const REDUCED_ICON_SIZE_PX = 16;

let projectRoot: string;

/** Returns a generated file without the whitespace between its XML elements. */
function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(async () => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'tinge-prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'), 'junction');

  mkdirSync(path.join(projectRoot, ICON_DIRECTORY), { recursive: true });
  for (const fileName of readdirSync(path.join(REPOSITORY_ROOT, ICON_DIRECTORY))) {
    await sharp(path.join(REPOSITORY_ROOT, ICON_DIRECTORY, fileName))
      .resize(REDUCED_ICON_SIZE_PX)
      .toFile(path.join(projectRoot, ICON_DIRECTORY, fileName));
  }

  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  rmSync(projectRoot, { recursive: true });
});

describe('the Android project', () => {
  it('is named Tinge', () => {
    expect(readGeneratedFile(`${ANDROID_MAIN}/res/values/strings.xml`)).toContain('name="app_name">Tinge<');
  });

  it('has its own application id', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain("applicationId 'app.tinge.journal'");
  });

  it('opens the tinge scheme', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('<data android:scheme="tinge"/>');
  });

  it('is locked to portrait', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:screenOrientation="portrait"');
  });

  it('disables over-the-air updates', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  it('disables backup', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('references the data extraction rules', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', (elementName) => {
    const exclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map(
      (domain) => `<exclude domain="${domain}" path="."/>`,
    );

    expect(readGeneratedFile(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`)).toContain(
      `<${elementName}>${exclusions.join('')}</${elementName}>`,
    );
  });

  it('removes INTERNET from release builds', () => {
    expect(readGeneratedFile('android/app/src/release/AndroidManifest.xml')).toContain(
      '"android.permission.INTERNET" tools:node="remove"',
    );
  });

  it('keeps INTERNET in debug builds', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:name="android.permission.INTERNET"/>');
  });

  it.each(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the %s permission', (permissionName) => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain(`"android.permission.${permissionName}" tools:node="remove"`);
  });

  describe.each([
    ['light', 'values', lightColours.background],
    ['dark', 'values-night', darkColours.background],
  ])('in %s mode', (_modeName, directoryName, expectedColour) => {
    it.each(['splashscreen_background', 'activityBackground'])('sets %s to the theme background', (resourceName) => {
      expect(readGeneratedFile(`${ANDROID_MAIN}/res/${directoryName}/colors.xml`)).toContain(
        `name="${resourceName}">${expectedColour}<`,
      );
    });
  });

  it.each(['background', 'foreground', 'monochrome'])('has a %s layer in its adaptive icon', (layerName) => {
    expect(readGeneratedFile(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      `<${layerName} android:drawable="@mipmap/ic_launcher_${layerName}"/>`,
    );
  });
});

describe('the iOS project', () => {
  it('is named Tinge', () => {
    expect(readGeneratedFile(INFO_PLIST)).toContain('<key>CFBundleDisplayName</key><string>Tinge</string>');
  });

  it('targets iPhone and iPad', () => {
    expect(readGeneratedFile('ios/Tinge.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it('follows the system appearance', () => {
    expect(readGeneratedFile(INFO_PLIST)).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('has a dark variant of the splash background', () => {
    expect(readGeneratedFile('ios/Tinge/Images.xcassets/SplashScreenBackground.colorset/Contents.json')).toContain(
      '"value": "dark"',
    );
  });

  it.each(['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription'])('has its own %s', (key) => {
    expect(readGeneratedFile(INFO_PLIST)).toContain(`<key>${key}</key><string>Tinge `);
  });

  it.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])('has no %s', (key) => {
    expect(readGeneratedFile(INFO_PLIST)).not.toContain(key);
  });

  it('excludes Documents from backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Tinge/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.+\.documentDirectory.+isExcludedFromBackup = true.+startReactNative/s,
    );
  });

  it('declares that it collects no data', () => {
    expect(readGeneratedFile(PRIVACY_MANIFEST)).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  it('declares that it does not track', () => {
    expect(readGeneratedFile(PRIVACY_MANIFEST)).toContain('<key>NSPrivacyTracking</key><false/>');
  });
});
