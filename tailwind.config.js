const path = require('node:path');

const { FONT_FAMILIES, MAX_CONTENT_WIDTH, ON_FILL_COLOR, THEME_COLORS } = require('./src/theme/tokens');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const tokenNames = Object.keys(THEME_COLORS.light);

function buildColorVariables(colors) {
  return Object.fromEntries(tokenNames.map((name) => [`--color-${convertToKebabCase(name)}`, colors[name]]));
}

const themedColors = Object.fromEntries(
  tokenNames.map(convertToKebabCase).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev project uses this file from its own working directory.
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}'), '!**/__tests__/**'],
  presets: [require('nativewind/preset')],
  // The themes follow the media query below. With the default, 'media', NativeWind throws in a browser.
  darkMode: 'class',
  // `font-bold` selects a family here, not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...themedColors,
      'on-fill': ON_FILL_COLOR,
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
    },
    fontFamily: FONT_FAMILIES,
    extend: {
      borderRadius: { control: '14px', card: '16px', dialog: '20px' },
      borderWidth: { DEFAULT: '1.5px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(THEME_COLORS.dark) },
      }),
  ],
};
