import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import type { Dependencies } from '../services/dependencies';

export function createSsoBrowser(redirectUri: string): Dependencies['ssoBrowser'] {
  return {
    async authorizeUser({ issuer, clientId }, email) {
      // The library appends the discovery path without removing a trailing slash.
      const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email'],
        // Phones are shared, so the browser's session may belong to the previous user.
        prompt: Prompt.Login,
        extraParams: { nonce, login_hint: email },
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error')
        throw new Error(`Authorisation at ${issuer} failed with ${result.error?.code}`);
      if (result.type !== 'success') return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code,
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      );
      if (!idToken) throw new Error(`The token response of ${issuer} has no id_token`);
      return { idToken, nonce };
    },
  };
}
