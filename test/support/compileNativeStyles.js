const fs = require('node:fs');
const path = require('node:path');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/**
 * Jest global set-up. NativeWind is off under Jest, so this compiles the styles as Metro does for a phone.
 */
module.exports = async function compileNativeStyles() {
  process.env.NATIVEWIND_OS = 'native';
  const inputPath = path.join(ROOT_DIRECTORY, 'global.css');
  const { css } = await postcss([tailwindcss(path.join(ROOT_DIRECTORY, 'tailwind.config.js'))]).process(
    fs.readFileSync(inputPath, 'utf8'),
    { from: inputPath },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });

  const outputPath = path.join(ROOT_DIRECTORY, 'node_modules/.cache/squall/native-styles.json');
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  // Renamed into place, so that a concurrent Jest run never reads half a file.
  fs.writeFileSync(`${outputPath}.${process.pid}`, JSON.stringify(styles));
  fs.renameSync(`${outputPath}.${process.pid}`, outputPath);
  process.env.NATIVE_STYLES_PATH = outputPath;
};
