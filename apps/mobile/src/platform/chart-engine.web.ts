import type * as native from './chart-engine';

export const loadChartEngine: typeof native.loadChartEngine = async () => {
  if (!document.createElement('canvas').getContext('webgl2'))
    throw new Error('The chart engine requires WebGL 2');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
};
