export interface IdentityCredential {
  provider: 'apple' | 'google';
  identityToken: string;
  nonce?: string;
  authorizationCode?: string;
}

export interface IdentityProvider {
  readonly provider: 'apple' | 'google';
  /** Resolves to null when the user cancels. */
  signIn(): Promise<IdentityCredential | null>;
  signOut(): Promise<void>;
}
