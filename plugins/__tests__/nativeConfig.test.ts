import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';
import app from '../../app.json';
import packageJson from '../../package.json';
import { INTERFACE_LANGUAGES } from '../../src/domain/settings';

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
}

const root = path.join(__dirname, '../..');

function introspect(): NativeFiles {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: root, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return (JSON.parse(json) as { _internal: { modResults: NativeFiles } })._internal.modResults;
}

const { ios, android } = introspect();

describe('on Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest).$;
  const gradleProperty = (name: string) => android.gradleProperties.find(({ key }) => key === name)?.value;
  const permissions = (android.manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  it('allows ws:// in a release build', () => {
    expect(application['android:usesCleartextTraffic']).toBe('true');
  });

  it('keeps the records out of the cloud backup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('raises the storage cap to 1,024 MB', () => {
    expect(gradleProperty('AsyncStorage_db_size_in_MB')).toBe('1024');
  });

  it('asks only for the network and the haptics', () => {
    expect([...permissions].sort()).toEqual(['INTERNET', 'VIBRATE']);
  });

  // Target SDK 37 needs the permission. At 36, declaring it takes the implicit grant away.
  it('targets SDK 36 and so leaves ACCESS_LOCAL_NETWORK undeclared', () => {
    expect(gradleProperty('android.targetSdkVersion')).toBe('36');
    expect(permissions).not.toContain('ACCESS_LOCAL_NETWORK');
  });

  it('rotates without restarting a lesson', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest).$;
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges']).toContain('orientation|screenSize');
  });
});

describe('on iOS', () => {
  it('allows plain connections on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('asks for the local network and nothing else', () => {
    const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('explains that prompt in each language of the interface', () => {
    const translations = Object.values(app.expo.locales).map((locale) => locale.ios);
    const texts = [ios.infoPlist, ...translations].map((strings) => strings.NSLocalNetworkUsageDescription);

    expect(ios.infoPlist.CFBundleLocalizations).toEqual(INTERFACE_LANGUAGES);
    expect(['en', ...Object.keys(app.expo.locales)]).toEqual(INTERFACE_LANGUAGES);
    expect(new Set(texts).size).toBe(INTERFACE_LANGUAGES.length);
    // Expo writes the text between double quotes and escapes nothing.
    for (const text of texts) expect(text).toMatch(/^SimRegia [^"\\]+$/);
  });

  it('keeps the records out of iCloud', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(ios.entitlements).toEqual({});
  });

  it('runs on phones and tablets in every orientation, dark or light', () => {
    expect(app.expo.ios.supportsTablet).toBe(true);
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

it('has the version of package.json', () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
});

it('has every picture that it names', () => {
  const pictures = JSON.stringify(app).match(/\.\/assets\/[^"]+/g) ?? [];
  expect(pictures).toContain('./assets/icon.png');
  expect(pictures.filter((picture) => !existsSync(path.join(root, picture)))).toEqual([]);
});
