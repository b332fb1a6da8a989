export function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Stops the server too, so that nothing can pass the browser's offline emulation. */
export async function cutNetwork(context, backend) {
  await context.setOffline(true);
  await backend.stopServer();
}

export async function restoreNetwork(context, backend) {
  await backend.restartServer();
  await context.setOffline(false);
}
