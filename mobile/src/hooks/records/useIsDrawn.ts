import { useEffect, useState } from 'react';

import { afterNextFrame } from '@/lib/afterNextFrame';

/** False for a screen's first frame, so that slow work on its records can follow it. */
export function useIsDrawn(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => void afterNextFrame().then(() => setDrawn(true)), []);
  return drawn;
}
