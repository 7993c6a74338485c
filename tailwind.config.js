const plugin = require('tailwindcss/plugin');

const { THEME_COLORS } = require('./src/theme/colors');

function mapColors(colors, createEntry) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, value]) => {
      const kebabCaseName = token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return createEntry(kebabCaseName, value);
    }),
  );
}

function createVariables(colors) {
  return mapColors(colors, (name, value) => [`--color-${name}`, value]);
}

function getShadowColor(opacity) {
  // Android multiplies an elevation shadow's colour by an opacity of its own.
  return `rgba(0, 0, 0, ${process.env.NATIVEWIND_OS === 'android' ? 1 : opacity})`;
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replaces Tailwind's palette, so that a class can only name a token.
    colors: {
      transparent: 'transparent',
      ...mapColors(THEME_COLORS.light, (name) => [name, `var(--color-${name})`]),
    },
    extend: {
      // NativeWind's own shadows are 35% black on iOS, seven times as dark as in a browser.
      boxShadow: {
        sm: `0px 1px 2px ${getShadowColor(0.12)}`,
        md: `0px 3px 8px ${getShadowColor(0.2)}`,
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createVariables(THEME_COLORS.light),
        '.dark:root': createVariables(THEME_COLORS.dark),
      }),
    ),
  ],
};
