import { PixelRatio, Platform } from 'react-native';

/** iOS ships no Chinese serif. Naming PingFang keeps off the tracking that the system font adds to it. */
export const bookFace = Platform.select({ ios: 'PingFang SC', default: 'serif' });
export const narrowFace = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The system's text size, as a factor. */
export const textScale = (): number => PixelRatio.getFontScale();
