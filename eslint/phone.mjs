/** What works in a browser or in Node, and so in every test, but fails on a phone. */

import globals from 'globals';
import { TEST_CODE } from './boundaries.mjs';
import textInsideText from './textInsideText.mjs';

const NOT_SHIPPED = [...TEST_CODE, '*/*.config.js'];

// React Native's URL and URLSearchParams are left out: they accept junk, and cut values at "=".
const IN_REACT_NATIVE = [
  'AbortController',
  'AbortSignal',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const message = 'React Native and Hermes lack it, or implement only a part.';

const missingGlobals = [
  ...Object.keys(globals.browser).filter(name => !IN_REACT_NATIVE.includes(name)),
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'process',
  'SharedArrayBuffer',
].map(name => ({ name, message }));

const missingStatics = Object.entries({
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
}).flatMap(([object, names]) => names.map(property => ({ object, property, message })));

const missingProperties = [
  ...missingStatics,
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat'], message },
  { object: 'signal', property: 'reason', message },
  { property: 'throwIfAborted', message },
  { property: 'toSorted', message },
];

const NAMED_COLOUR = 'Literal[value=/^(?!transparent$|none$)[a-z]+$/]';

const colourLiterals = [
  'Literal[value=/^(#[\\da-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]',
  `CallExpression[callee.object.name="StyleSheet"] Property[key.name=/color$/i] > ${NAMED_COLOUR}`,
  `JSXAttribute[name.name=/^(fill|stroke)$|Color$/] > ${NAMED_COLOUR}`,
].map(selector => ({ selector, message: 'Take colours from mobile/src/theme.' }));

export default [
  {
    files: ['{mobile,pricing}/**/*.{js,ts,tsx}'],
    ignores: NOT_SHIPPED,
    rules: {
      'no-restricted-globals': ['error', { globals: missingGlobals, checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...missingProperties],
    },
  },
  {
    files: ['mobile/**/*.tsx'],
    ignores: NOT_SHIPPED,
    plugins: { mennyi: { rules: { 'text-inside-text': textInsideText } } },
    rules: { 'mennyi/text-inside-text': 'error' },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    ignores: [...NOT_SHIPPED, 'mobile/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...colourLiterals] },
  },
];
