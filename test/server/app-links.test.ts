import { expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

test('iOS is told the app and the paths that open in it', async () => {
  const api = await startTestServer({ environment: { IOS_APP_ID: 'ABCDE12345.com.example' } });
  const { headers, body } = await api.sendRequest('GET', APPLE_PATH);

  expect(headers['content-type']).toContain('application/json');
  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example'],
      components: [{ '/': '/verify' }, { '/': '/timeline/*' }, { '/': '/timelines' }],
    },
  ]);
});

test('Android is told the package and each signing certificate', async () => {
  const environment = {
    ANDROID_PACKAGE: 'com.example',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  };
  const api = await startTestServer({ environment });

  expect((await api.sendRequest('GET', ANDROID_PATH)).body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.for([APPLE_PATH, ANDROID_PATH])('%s is a 404 without its settings', async (path) => {
  const api = await startTestServer();
  expect((await api.sendRequest('GET', path)).status).toBe(404);
});
