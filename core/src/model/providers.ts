export type Provider = 'apple' | 'google';

/** What `POST /auth/nonce` answers. It is good for one sign-in. */
export interface SignInNonce {
  nonce: string;
}

/** The body of `POST /auth/apple` and `POST /auth/google`. */
export interface ProviderProof {
  identityToken: string;
  /** The same text that was handed to the provider, unhashed. */
  nonce: string;
  /** Apple only. It lets the server revoke the sign-in when the account is deleted. */
  authorizationCode?: string;
}
