import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ANDROID_MAIN, captures, inMobile, read, readInfoPlist, XCODE_PROJECT } from './project';

const ICON_FONTS = '../node_modules/@react-native-vector-icons/material-design-icons/fonts';
const IMAGES = 'ios/Mennyi/Images.xcassets';

function missing(folder: string, files: string[]): string[] {
  return files.filter(file => !existsSync(inMobile(folder, file)));
}

function filesIn(folder: string, extension = ''): string[] {
  const files = readdirSync(inMobile(folder), { recursive: true, encoding: 'utf8' });
  return files.filter(file => file.endsWith(extension));
}

describe('the Android project', () => {
  it('names only paths that exist', () => {
    const builds = captures(read('android/settings.gradle'), /includeBuild\(['"](.+?)['"]\)/g);
    const files = captures(read('android/app/build.gradle'), /\bfile\("(.+?)"\)/g);

    expect([...missing('android', builds), ...missing('android/app', files)]).toEqual([]);
  });

  it('has every class that its manifest names', () => {
    const classes = captures(read(ANDROID_MAIN, 'AndroidManifest.xml'), /android:name="\.(\w+)"/g);
    const sources = classes.map(name => `java/hu/mennyi/app/${name}.kt`);

    expect(missing(ANDROID_MAIN, sources)).toEqual([]);
  });

  it('has every drawable and icon that its XML names', () => {
    const xml = filesIn(ANDROID_MAIN, '.xml').map(file => read(ANDROID_MAIN, file));
    // AppCompat brings the resources that start with abc_.
    const named = captures(xml.join(), /@((?:drawable|mipmap)\/(?!abc_)\w+)/g);
    const present = filesIn(`${ANDROID_MAIN}/res`).map(file => file.replace(/-[^/]+|\.\w+$/g, ''));

    expect(present).toEqual(expect.arrayContaining(named));
  });

  it('ships the folder that holds the fonts and their licences', () => {
    const folders = captures(read('android/app/build.gradle'), /assets.srcDirs .*"(.+)"/g);

    expect(folders.map(folder => inMobile('android/app', folder))).toEqual([inMobile('assets')]);
  });
});

describe('the iOS project', () => {
  const project = read(XCODE_PROJECT);

  it('names only files that exist, or that CocoaPods writes', () => {
    const files = captures(
      project,
      /PBXFileReference;.* path = "?(.+?)"?; sourceTree = "<group>"/g,
    );
    const ours = files.filter(file => !file.startsWith('Target Support Files/'));

    expect(missing('ios', ours)).toEqual([]);
  });

  it('defines every object that it refers to', () => {
    const defined = captures(project, /^\t\t([\dA-F]{24})\b/gm);

    expect(new Set(captures(project, /\b([\dA-F]{24})\b/g))).toEqual(new Set(defined));
  });

  it('compiles every Swift file', () => {
    const compiled = captures(project, /(\S+) in Sources \*\/,/g);

    expect(compiled.sort()).toEqual(filesIn('ios/Mennyi', '.swift').sort());
  });

  it('has every image that its catalogue and launch screen name', () => {
    const storyboard = read('ios/Mennyi/LaunchScreen.storyboard');
    const launchSets = captures(storyboard, / image="(\w+)"/g).map(name => `${name}.imageset`);
    const images = ['AppIcon.appiconset', ...launchSets].flatMap(set =>
      captures(read(IMAGES, set, 'Contents.json'), /"filename" : "(.+)"/g).map(file =>
        path.join(set, file),
      ),
    );

    expect(missing(IMAGES, images)).toEqual([]);
  });

  it('ships the fonts and their licences', () => {
    expect(captures(project, /(\S+) in Resources \*\/,/g)).toEqual(
      expect.arrayContaining(filesIn('assets/fonts')),
    );
  });

  it('registers Geist and the icon font', () => {
    const fonts = [...filesIn('assets/fonts', '.ttf'), ...filesIn(ICON_FONTS)];

    expect(new Set(readInfoPlist().UIAppFonts as string[])).toEqual(new Set(fonts));
  });
});
