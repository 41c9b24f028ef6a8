import './setUpPropertyTests';

import { readFileSync } from 'node:fs';
import { format } from 'node:util';

import 'react-native-css-interop/dist/runtime/components';
import { warnings as styleWarnings } from 'react-native-css-interop/dist/runtime/native/globals';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(process.env.NATIVE_STYLES_PATH, 'utf8')));

// Jest has no layout engine, so FlashList is told that its viewport is tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});

/** A console warning fails its test. */
let warnings: string[] = [];
console.warn = console.error = (...args) => void warnings.push(format(...args));

afterEach(() => {
  const receivedWarnings = warnings;
  warnings = [];
  if (receivedWarnings.length > 0)
    throw new Error(`unexpected console output:\n${receivedWarnings.join('\n\n')}`);
});

afterEach(() => {
  const unsupportedClasses = [...styleWarnings].filter(([, classWarnings]) => classWarnings.length > 0);
  styleWarnings.clear();
  if (unsupportedClasses.length > 0) {
    throw new Error(`classes that a phone cannot draw: ${JSON.stringify(unsupportedClasses)}`);
  }
});
