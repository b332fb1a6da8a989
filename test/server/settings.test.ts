import { readSettings } from '@visa-timeline/server/settings';
import { expect, test } from 'vitest';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://tracker:password@127.0.0.1/tracker',
  SMTP_URL: 'smtps://tracker:password@127.0.0.1',
  MAIL_FROM: 'Tracker <no-reply@example.com>',
  PUBLIC_URL: 'https://tracker.example',
  SECRET: 'x'.repeat(32),
  CONTACT_EMAIL: 'contact@example.com',
  TRUST_PROXY: 'false',
};

test('the required settings are enough', () => {
  expect(readSettings(REQUIRED_SETTINGS)).toMatchObject({
    TRUST_PROXY: false,
    PORT: 3000,
    HOST: '0.0.0.0',
    REQUESTS_PER_MINUTE: 6000,
  });
});

test('one error names every missing setting', () => {
  const lines = Object.keys(REQUIRED_SETTINGS).map((name) => `  ${name} is required`);
  expect(() => readSettings({})).toThrow(['Invalid settings:', ...lines].join('\n'));
});

test('an empty value counts as unset', () => {
  const environment = { ...REQUIRED_SETTINGS, PORT: '', ANDROID_PACKAGE: '' };
  expect(readSettings(environment)).toEqual(readSettings(REQUIRED_SETTINGS));
});

test.for([
  ['DATABASE_URL', 'mysql://tracker:password@127.0.0.1/tracker'],
  ['SMTP_URL', 'tracker:password@127.0.0.1'],
  ['MAIL_FROM', 'Tracker'],
  ['PUBLIC_URL', 'https://tracker.example/app'],
  ['SECRET', 'too-short'],
  ['CONTACT_EMAIL', 'nobody'],
  ['TRUST_PROXY', 'true'],
  ['PORT', '70000'],
  ['WEB_DIRECTORY', 'dist'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['IOS_APP_ID', 'app.visatimeline.tracker'],
])('an invalid %s is named, and its value is not printed', ([name, value]) => {
  const readInvalidSettings = () => readSettings({ ...REQUIRED_SETTINGS, [name]: value });
  expect(readInvalidSettings).toThrow(`${name} `);
  expect(readInvalidSettings).not.toThrow(value);
});

test('ANDROID_PACKAGE needs the fingerprints', () => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, ANDROID_PACKAGE: 'com.example' })).toThrow(
    'ANDROID_CERT_FINGERPRINTS is required',
  );
});

test('TRUST_PROXY takes addresses and ranges', () => {
  const settings = readSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY: '10.0.0.0/8, ::1' });
  expect(settings.TRUST_PROXY).toEqual(['10.0.0.0/8', '::1']);
});
