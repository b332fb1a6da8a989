import { findChromium } from '../../dev/chromium-path';

export function getLaunchOptions({ hasWebGl = true } = {}) {
  // SwiftShader provides WebGL on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: [hasWebGl ? '--enable-unsafe-swiftshader' : '--disable-3d-apis'],
  };
}
