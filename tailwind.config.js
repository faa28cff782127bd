const { darkColors, lightColors } = require('./src/styles/colors');

function createVariables(colors) {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: Object.fromEntries(Object.keys(lightColors).map((token) => [token, `var(--color-${token})`])),
    fontFamily: { display: 'BricolageGrotesque_700Bold' },
    fontSize: {
      timer: ['56px', '64px'],
      hero: ['38px', '43px'],
      title: ['32px', '38px'],
      heading: ['24px', '30px'],
      subheading: ['20px', '24px'],
      reply: ['20px', '29px'],
      input: ['17px', '25px'],
      // A line height misaligns the text of a single-line input on iOS.
      field: '16px',
      body: ['16px', '22px'],
      label: ['15px', '21px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: {
      borderRadius: { button: '16px', card: '20px', bubble: '24px', sheet: '28px', tail: '6px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(darkColors) },
      }),
  ],
};
