const { dark, fixed, light } = require('./src/config/colors.json');

function toRgbChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function toCssVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, toRgbChannels(color)]),
  );
}

const themedColors = Object.fromEntries(
  Object.keys(light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

module.exports = {
  // Absolute, because dev/preview loads this file from its own directory.
  content: [`${__dirname}/App.tsx`, `${__dirname}/{src,dev}/**/*.tsx`],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...fixed, ...themedColors },
    extend: { maxWidth: { form: '640px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(dark) },
      }),
  ],
};
