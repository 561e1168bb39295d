/** Runs `expo prebuild` on a copy of the configuration, with the template inside the expo package. */

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';

const PREBUILD_TIMEOUT_MS = 300_000;
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Patchover/Info.plist';

let projectDirectory;

/** Returns a generated file without the white space between XML elements. */
function readGeneratedFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
}

function findPermissionElement(manifestPath, name) {
  const pattern = new RegExp(`<uses-permission [^>]*"android.permission.${name}"[^>]*>`);
  return readGeneratedFile(manifestPath).match(pattern)?.[0];
}

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'patchover-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets/icons', 'plugins']) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('turns cloud backup off', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('applies the data extraction rules', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the app’s files from %s', (section) => {
    const rules = readGeneratedFile(`${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`);

    expect(rules).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="." />.*</${section}>`),
    );
  });

  it('removes INTERNET from release builds', () => {
    const element = findPermissionElement(
      'android/app/src/release/AndroidManifest.xml',
      'INTERNET',
    );

    expect(element).toContain('tools:node="remove"');
  });

  it.each(['INTERNET', 'CAMERA'])('keeps %s in the manifest that debug builds use', (name) => {
    expect(findPermissionElement(ANDROID_MANIFEST, name)).not.toContain('tools:node');
  });

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes %s', (name) => {
    expect(findPermissionElement(ANDROID_MANIFEST, name)).toContain('tools:node="remove"');
  });

  it('sets the application id', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toMatch(/applicationId .*app\.patchover/);
  });

  it('does not lock the orientation', () => {
    expect(readGeneratedFile(ANDROID_MANIFEST)).toContain(
      'android:screenOrientation="unspecified"',
    );
  });

  it.each(['background', 'foreground', 'monochrome'])('has an adaptive icon %s layer', (layer) => {
    const icon = readGeneratedFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(icon).toContain(`<${layer} `);
  });

  it.each([
    ['values', LIGHT_PALETTE.page],
    ['values-night', DARK_PALETTE.page],
  ])('draws the splash screen of %s on the page color', (directoryName, color) => {
    expect(readGeneratedFile(`${ANDROID_RESOURCES}/${directoryName}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});

describe('iOS', () => {
  it('excludes Documents from backups at launch', () => {
    expect(readGeneratedFile('ios/Patchover/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*return super/s,
    );
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'gives its own reason in %s',
    (key) => {
      expect(readGeneratedFile(INFO_PLIST)).toContain(`<key>${key}</key><string>Patchover `);
    },
  );

  it.each(['NSMicrophoneUsageDescription', 'UIFileSharingEnabled'])('omits %s', (key) => {
    expect(readGeneratedFile(INFO_PLIST)).not.toContain(key);
  });

  it('sets the bundle identifier', () => {
    expect(readGeneratedFile('ios/Patchover.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.patchover/,
    );
  });

  it('targets iPhone and iPad', () => {
    expect(readGeneratedFile('ios/Patchover.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  it.each(['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'])(
    'supports the %s orientation',
    (orientation) => {
      expect(readGeneratedFile(INFO_PLIST)).toContain(`>UIInterfaceOrientation${orientation}<`);
    },
  );
});
