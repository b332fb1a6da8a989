/** The environment variables that development and test servers share. */
export const LOCAL_SETTINGS = {
  MAIL_FROM: 'Visa Timeline Tracker <no-reply@example.com>',
  CONTACT_EMAIL: 'contact@example.com',
  SECRET: 'a-secret-for-local-development-and-tests-only',
  TRUST_PROXY: 'false',
  // The benchmark and the tests send every request from one address.
  REQUESTS_PER_MINUTE: '100000000',
};
