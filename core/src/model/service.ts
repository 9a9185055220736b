import type { BillingSetup } from './billing';

/** What `GET /service` answers. Whatever the operator has not set up is null. */
export interface ServiceInfo {
  providers: {
    /** The app's bundle id. */
    apple: { clientId: string } | null;
    /** Android and the browser ask for a token with the web client's id. */
    google: { webClientId: string; iosClientId: string | null } | null;
  };
  billing: BillingSetup;
  links: {
    /** A web page or a `mailto:` address. */
    contact: string | null;
    terms: string | null;
    privacy: string | null;
  };
}
