export const FONTS = { body: 'Sniglet', sketch: 'CabinSketch' } as const;
