import type { ReactElement } from 'react';

export interface PagerProps {
  pages: readonly ReactElement[];
  page: number;
  onTurn: (page: number) => void;
}
