import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
}
