import { transformSync } from '@babel/core';
import { inMobile, read } from './project';

type Build = 'development' | 'production';

function compileEntry(envName: Build, address: string, source = read('index.js')): string {
  jest.replaceProperty(process, 'env', { ...process.env, PRICE_SERVICE_URL: address });
  const options = { cwd: inMobile(), filename: inMobile('index.js'), envName };
  return transformSync(source, options)?.code ?? '';
}

afterEach(() => jest.restoreAllMocks());

it.each(['', 'http://prices.example', 'prices.example', 'https://', 'https://prices.example '])(
  'refuses "%s" in a release',
  address => {
    expect(() => compileEntry('production', address)).toThrow(
      'A release needs an https:// address',
    );
  },
);

it('takes a plain http address in a debug build', () => {
  expect(compileEntry('development', 'http://laptop.example')).toContain('http://laptop.example');
});

it('needs no address in a debug build', () => {
  expect(() => compileEntry('development', '')).not.toThrow();
});

it('lets the entry point import no other setting', () => {
  const source = "import { DATABASE_URL } from '@env'; export default DATABASE_URL;";

  expect(() => compileEntry('development', '', source)).toThrow('not present in allowlist');
});
