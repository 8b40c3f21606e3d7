import { displayName, name } from '../app.json';
import { version } from '../package.json';
import {
  ANDROID_MAIN,
  captures,
  read,
  readInfoPlist,
  readManifest,
  XCODE_PROJECT,
} from './project';

const gradle = read('android/app/build.gradle');
const xcode = read(XCODE_PROJECT);
const { application } = readManifest(ANDROID_MAIN);
const info = readInfoPlist();

function distinct(...lists: string[][]): string[] {
  return [...new Set(lists.flat())];
}

describe('both platforms', () => {
  it('have one id', () => {
    const ids = distinct(
      captures(gradle, /(?:applicationId|namespace) "(.+)"/g),
      captures(xcode, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g),
    );

    expect(ids).toEqual(['hu.mennyi.app']);
  });

  it("have package.json's version", () => {
    const versions = distinct(
      captures(gradle, /versionName "(.+)"/g),
      captures(xcode, /MARKETING_VERSION = (.+);/g),
    );

    expect(versions).toEqual([version]);
  });

  it("show app.json's name", () => {
    const labels = captures(read(ANDROID_MAIN, 'res/values/strings.xml'), /"app_name">(.+)</g);

    expect([...labels, info.CFBundleDisplayName]).toEqual([displayName, displayName]);
  });

  it('start the component that index.js registers', () => {
    const components = distinct(
      captures(read(ANDROID_MAIN, 'java/hu/mennyi/app/MainActivity.kt'), /ComponentName.+"(.+)"/g),
      captures(read('ios/Mennyi/SceneDelegate.swift'), /withModuleName: "(.+)"/g),
    );

    expect(components).toEqual([name]);
  });

  it('open mennyi:// links', () => {
    expect(application).toHaveProperty('activity.intent-filter.1.data.scheme', 'mennyi');
    expect(info).toHaveProperty('CFBundleURLTypes.0.CFBundleURLSchemes', ['mennyi']);
  });
});

it('declares both languages to iOS, which otherwise reports English on a Hungarian phone', () => {
  expect(info.CFBundleLocalizations).toEqual(['en', 'hu']);
});

it("takes part in Android's backup", () => {
  expect(application).toHaveProperty('allowBackup', 'true');
});
