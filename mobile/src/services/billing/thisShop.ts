import { requireOptionalNativeModule } from 'expo';

import type { Shop } from '../contracts/billing';

/** Null in Expo Go, which has none of our native code. */
export const thisShop = (): Shop | null => requireOptionalNativeModule<Shop>('StoreBilling');
