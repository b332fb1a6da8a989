import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const path = CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function getLaunchOptions({ hasWebGl = true } = {}): LaunchOptions {
  // SwiftShader provides WebGL on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: [hasWebGl ? '--enable-unsafe-swiftshader' : '--disable-3d-apis'],
  };
}
