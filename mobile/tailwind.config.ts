import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK, LIGHT, type Theme } from './src/design-system/colourRoles';
import { RADII, TIGHT_WIDTH } from './src/design-system/shape';
import { FONTS } from './src/design-system/type';

const kebab = (role: string): string =>
  role.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function variables(theme: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(theme).map(([role, colour]) => [`--${kebab(role)}`, colour]),
  );
}

// In points, not rems, so that large text grows the words and not the gaps.
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56,
  64,
];

export default {
  content: ['./src/{app,components}/**/*.tsx'],
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(LIGHT).map((role) => [kebab(role), `var(--${kebab(role)})`]),
      ),
    },
    spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
    extend: {
      screens: { narrow: { max: '359px' }, tight: { raw: `(max-width: ${TIGHT_WIDTH / 16}rem)` } },
      fontFamily: { body: [FONTS.body], sketch: [FONTS.sketch] },
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) },
      }),
    ),
  ],
} satisfies Config;
