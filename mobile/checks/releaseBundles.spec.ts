import { statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { captures, inMobile, reactNative, read, run, scratchFolder } from './project';

const FROM_FILE = 'https://from-file.example';
const FROM_ENVIRONMENT = 'https://from-environment.example';
const SECRET = 'must-stay-on-the-server';

const HERMESC = inMobile(
  '../node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const scratch = scratchFolder();
const envFile = path.join(scratch, '.env');

beforeAll(() => {
  writeFileSync(envFile, `PRICE_SERVICE_URL=${FROM_FILE}\nDATABASE_URL=${SECRET}\nHOST=${SECRET}`);
});

/** Bundles as Gradle and Xcode do, except that Metro's cache is kept. */
async function bundle(platform: string, env: NodeJS.ProcessEnv): Promise<string> {
  const file = path.join(scratch, `${platform}.js`);
  await reactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    { ENV_FILE: envFile, ...env },
  );
  return file;
}

function megabytes(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(1)} MB`;
}

// Bundling is slow, so each platform also tries one source of the address.
describe.each([
  { platform: 'android', environment: undefined, address: FROM_FILE },
  { platform: 'ios', environment: FROM_ENVIRONMENT, address: FROM_ENVIRONMENT },
])('the $platform release bundle', ({ platform, environment, address }) => {
  let file: string;
  let modules: string[];

  beforeAll(async () => {
    file = await bundle(platform, { PRICE_SERVICE_URL: environment });
    const { sources } = JSON.parse(read(`${file}.map`)) as { sources: string[] };
    modules = sources.map(source => path.relative(inMobile('..'), inMobile(source)));
  });

  it('compiles to Hermes bytecode', async () => {
    const bytecode = `${file}.hbc`;
    await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, file]);

    expect(statSync(bytecode).size).toBeGreaterThan(0);
    process.stdout.write(
      `${platform}: ${megabytes(file)} of JavaScript, ${megabytes(bytecode)} of bytecode\n`,
    );
  });

  it('holds the app and the engine, and nothing from dev/, e2e/ or a test', () => {
    const ours = modules.filter(name => !name.includes('node_modules/'));
    const unwanted = /^(?!mobile\/|pricing\/)|\/(test|checks)\/|\.spec\./;

    expect(ours).toEqual(expect.arrayContaining(['mobile/App.tsx', 'pricing/src/index.ts']));
    expect(ours.filter(name => unwanted.test(name))).toEqual([]);
  });

  it('holds one copy of React and of each React Native library', () => {
    const library = /^(.*node_modules\/react(?:-native[^/]*)?)\//gm;
    const folders = [...new Set(captures(modules.join('\n'), library))];
    const names = folders.map(folder => path.basename(folder));

    expect(names).toEqual([...new Set(names)]);
  });

  it(`holds ${address}, and no other setting or development address`, () => {
    const code = read(file);
    const candidates = [FROM_FILE, FROM_ENVIRONMENT, SECRET, '10.0.2.2:3001', 'localhost:3001'];

    expect(candidates.filter(value => code.includes(value))).toEqual([address]);
  });
});

it('builds no release without an address, even when the cache holds an earlier one', async () => {
  const env = { PRICE_SERVICE_URL: undefined, ENV_FILE: path.join(scratch, 'absent') };

  await expect(bundle('android', env)).rejects.toThrow('A release needs an https:// address');
});
