import { createNotFoundError } from '../http/error-handler';
import { defineRoute, type Route } from '../http/route';

// Android reads the same paths from the intent filter in the app's config.
const APP_LINK_PATHS = ['/verify', '/timeline/*', '/timelines'];

/** iOS and Android open a link in the app only if the link's host serves these files. */
export const appLinkRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/.well-known/apple-app-site-association',
    summary: 'Get the links that open in the iOS app',
    access: 'public',
    handle: (_input, { settings: { IOS_APP_ID } }) => {
      if (!IOS_APP_ID) throw createNotFoundError();
      const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
      return { applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } };
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    summary: "Get the Android app that may open this server's links",
    access: 'public',
    handle: (_input, { settings: { ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } }) => {
      if (!ANDROID_PACKAGE || !ANDROID_CERT_FINGERPRINTS) throw createNotFoundError();
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.split(','),
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  }),
];
