import type { Shop } from '../contracts/billing';

export const thisShop = (): Shop | null => null;
