import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from '@/design-system/shape';

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(RADII) } } });

/** Joins class names; of two that conflict, the later wins. */
export function classNames(...values: ClassValue[]): string {
  return merge(clsx(values));
}
