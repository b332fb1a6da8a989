import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Settings } from '../settings';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

/** Returns helmet's options. Google's sign-in script is allowed only if Google is configured. */
export function createHelmetOptions({
  PUBLIC_URL,
  GOOGLE_CLIENT_ID,
}: Settings): FastifyHelmetOptions {
  const isHttps = PUBLIC_URL.startsWith('https:');
  const directives = {
    // The chart engine is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web inserts its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    upgradeInsecureRequests: isHttps ? [] : null,
  };
  if (!GOOGLE_CLIENT_ID) return { contentSecurityPolicy: { directives } };

  return {
    contentSecurityPolicy: {
      directives: {
        ...directives,
        scriptSrc: [...directives.scriptSrc, `${GOOGLE_SIGN_IN_URL}client`],
        styleSrc: [...directives.styleSrc, `${GOOGLE_SIGN_IN_URL}style`],
        connectSrc: ["'self'", GOOGLE_SIGN_IN_URL],
        frameSrc: [GOOGLE_SIGN_IN_URL],
      },
    },
    // Google's popup returns the credential through its opener.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    // Google's button checks the referrer against the client's authorised origins.
    referrerPolicy: {
      policy: isHttps ? 'strict-origin-when-cross-origin' : 'no-referrer-when-downgrade',
    },
  };
}
