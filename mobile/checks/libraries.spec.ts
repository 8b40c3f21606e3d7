import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_MAIN, reactNative, readInfoPlist, readManifest, scratchFolder } from './project';

/** Each library with native code, and the name under which codegen writes its interface, if any. */
const NATIVE_LIBRARIES = {
  '@react-native-async-storage/async-storage': 'AsyncStorageSpec',
  '@react-native-community/netinfo': 'RNCNetInfoSpec',
  '@react-native-vector-icons/material-design-icons': null,
  'react-native-gesture-handler': 'rngesturehandler_codegen',
  'react-native-reanimated': 'rnreanimated',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-svg': 'rnsvg',
  'react-native-worklets': 'rnworklets',
};

interface LinkedLibrary {
  platforms: { android: { sourceDir: string }; ios: { podspecPath: string } };
}

const scratch = scratchFolder();
let linked: Record<string, LinkedLibrary>;

beforeAll(async () => {
  // Gradle and CocoaPods run this command to learn what to link.
  const config = JSON.parse(await reactNative(['config'])) as { dependencies: typeof linked };
  linked = config.dependencies;
});

it('autolinks every native library on both platforms', () => {
  const sources = Object.values(linked).flatMap(({ platforms }) => [
    platforms.android.sourceDir,
    platforms.ios.podspecPath,
  ]);

  expect(Object.keys(linked).sort()).toEqual(Object.keys(NATIVE_LIBRARIES));
  expect(sources.filter(source => !existsSync(source))).toEqual([]);
});

it.each(['android', 'ios'])('generates their interfaces for %s', async platform => {
  const output = path.join(scratch, platform);
  await reactNative(['codegen', `--platform=${platform}`, `--outputPath=${output}`]);
  const files = readdirSync(output, { recursive: true, withFileTypes: true });
  const headers = Object.values(NATIVE_LIBRARIES).flatMap(name => (name ? `${name}JSI.h` : []));

  expect(files.map(file => file.name)).toEqual(expect.arrayContaining(headers));
});

it("asks Android only for network access and state, the libraries' manifests included", () => {
  const libraries = Object.values(linked).map(({ platforms }) =>
    path.join(platforms.android.sourceDir, 'src/main'),
  );
  const requests = [
    ANDROID_MAIN,
    '../node_modules/react-native/ReactAndroid/src/main',
    ...libraries,
  ]
    .map(readManifest)
    .flatMap(manifest => manifest['uses-permission'] ?? []);
  const removed = requests.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const merged = requests.map(({ name }) => name).filter(name => !removed.includes(name));

  expect(new Set(merged)).toEqual(
    new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']),
  );
});

it('asks iOS for no permission', () => {
  const keys = Object.keys(readInfoPlist());

  expect(keys.filter(key => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
});
