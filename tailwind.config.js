const { COLORS, FONT_SIZES } = require('./src/shared/ui/tokens');

const GRID_PX = 4;
const REM_PX = 16;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48];

const mapEntries = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, transform(value, name)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  darkMode: 'class',
  theme: {
    // Type is in rem and spacing in px, so the text size setting scales text alone.
    fontSize: mapEntries(FONT_SIZES, ({ size, lineHeight }) => [`${size / REM_PX}rem`, `${lineHeight / REM_PX}rem`]),
    spacing: { px: '1px', ...Object.fromEntries(SPACING_STEPS.map(step => [step, `${step * GRID_PX}px`])) },
    borderRadius: { none: '0px', sm: '4px', md: '8px', tile: '12px', card: '16px', sheet: '24px', full: '9999px' },
    extend: {
      colors: mapEntries(COLORS.light, (_color, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
  },
};
