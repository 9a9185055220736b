import { Get, JsonController } from 'routing-controllers';

import type { ServiceInfo } from '@companion/core/model/service';

import type { Config } from '../../config/config';
import type { Logger } from '../../config/logger';

@JsonController('/service')
export class ServiceInfoController {
  constructor(private readonly config: Config) {}

  @Get()
  read(): ServiceInfo {
    const { production, links, stores } = this.config;
    const { appleSignIn, googleSignIn, appStore, play } = stores;
    const productIds = { apple: appStore?.productIds ?? [], google: play?.productIds ?? [] };
    return {
      providers: {
        apple: appleSignIn ? { clientId: appleSignIn.bundleId } : null,
        google: googleSignIn ?? null,
      },
      billing: production || appStore || play ? { kind: 'store', productIds } : { kind: 'local' },
      links,
    };
  }
}

/** The server runs without these, but the stores would not accept the app. */
export function noteMissingSetup({ production, links, stores }: Config, logger: Logger): void {
  if (!production) return;
  const unset = [
    !links.contact && 'CONTACT_URL',
    !links.terms && 'TERMS_URL',
    !links.privacy && 'PRIVACY_URL',
  ].filter((name) => name !== false);
  if (unset.length > 0) logger.warn({ unset }, 'The app lacks links that the stores require');
  if (!stores.appStore && !stores.play) logger.warn('No store is set up, so nobody can subscribe');
}
