export const NAVY = {
  50: '#eef4f8',
  100: '#d9e6ef',
  200: '#b3ccdf',
  300: '#8db2cf',
  400: '#6798bf',
  500: '#417eaf',
  600: '#023459',
  700: '#022a47',
  800: '#012035',
  900: '#011623',
} as const;
export const GREEN = {
  50: '#edf8f3',
  100: '#daf1e7',
  200: '#b5e3cf',
  300: '#90d5b7',
  400: '#6bc79f',
  500: '#1d9e75',
  600: '#177e5e',
  700: '#115f46',
  800: '#0c3f2f',
  900: '#062017',
} as const;
export const ORANGE = {
  50: '#fff3ed',
  100: '#ffe7db',
  200: '#ffcfb7',
  300: '#ffb793',
  400: '#ff6f32',
  500: '#e2622d',
  600: '#b54e24',
  700: '#883b1b',
  800: '#5a2712',
  900: '#2d1409',
} as const;
export const GREY = {
  50: '#f3f3f1',
  100: '#e6e8e3',
  200: '#ced0c8',
  300: '#b5b9ac',
  400: '#9ca191',
  500: '#848a75',
  600: '#696e5e',
  700: '#4f5346',
  800: '#35372f',
  900: '#1a1c17',
} as const;
export const WHITE = '#ffffff';
