import { createMemoryServices } from '../../dev/stand-ins/memory-services';

/** Returns one device's stand-in services, signed in if `email` is given. */
export async function connectToMemoryBackend(backend, email) {
  const codes = [];
  const services = createMemoryServices(backend, (code) => codes.push(code));
  if (email) {
    await services.auth.requestEmailCode(email);
    await services.auth.signIn({ type: 'email', code: codes.at(-1) });
  }
  return { ...services, codes };
}
