// Checks what can be checked of the phone build without a native SDK, and leaves no output behind.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE =
  /^\/?(\.\.\/)?(dev|e2e|bench|server|mobile\/testing|testing)\/|__tests__|react-native-web/;
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'firebaseFiles.js',
  'package.json',
  'react-native.config.js',
];

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-client adds this key, and a build phase of its own removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(
    process.execPath,
    [path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo'), ...args],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Content;
}

function formatSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((total, filePath) => total + fs.statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(exportDirectory: string, platform: Platform): void {
  const metadata = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  const magicNumber = fs.readFileSync(bundlePath).toString('hex', 0, 8);
  assert.equal(magicNumber, HERMES_MAGIC_NUMBER, `${bundle} must be Hermes bytecode`);
  assert.ok(
    sources.includes('/mobile/src/createAppRoot.tsx'),
    'The source map must list paths relative to the repository root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle must contain no development code`,
  );

  const assetPaths = [...new Set(assets.map((asset) => path.join(exportDirectory, asset.path)))];
  console.log(
    `${platform}: ${formatSize([bundlePath])} of Hermes bytecode from ${sources.length} modules, ` +
      `${formatSize(assetPaths)} in ${assetPaths.length} assets`,
  );
}

/** Prebuilds a copy, because prebuild overwrites a developer's own ios/ and android/. */
function prebuildCopy(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );

  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

function checkAndroidPermissions(projectDirectory: string): void {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const elements = fs.readFileSync(manifestPath, 'utf8').match(/<uses-permission [^>]+>/g) ?? [];

  const permissions = elements
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) => /permission\.(\w+)/.exec(element)?.[1])
    .sort();

  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  console.log(`android: the app's manifest requests ${permissions.join(', ')}`);
}

function checkIosUsageTexts(projectDirectory: string): void {
  const plist = fs.readFileSync(path.join(projectDirectory, 'ios/Prepline/Info.plist'), 'utf8');
  const entries = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g)]
    .map(([, key, text = '']) => ({ key, text }))
    .filter(({ key }) => key !== DEVELOPMENT_USAGE_KEY);

  assert.deepEqual(entries.map(({ key }) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const { key, text } of entries) {
    assert.match(text, /^Prepline /, `${key} must not be a plugin's default; received "${text}"`);
    console.log(`ios: ${key} is "${text}"`);
  }
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prepline-phone-build-'));
const exportDirectory = path.join(temporaryDirectory, 'export');
const projectDirectory = path.join(temporaryDirectory, 'project');

try {
  prebuildCopy(projectDirectory);
  checkAndroidPermissions(projectDirectory);
  checkIosUsageTexts(projectDirectory);

  runExpo(MOBILE_DIRECTORY, ['export', '--source-maps', '--output-dir', exportDirectory]);
  for (const platform of PLATFORMS) checkBundle(exportDirectory, platform);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
