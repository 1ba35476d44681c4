import { Dimensions } from 'react-native';

/** The system text sizes that layouts must hold at. */
export const FONT_SCALES = [1, 2];

/** Call it before `renderApp`. Each test starts at 1; the presets' own default is 2. */
export function setFontScale(fontScale: number): void {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };

  Dimensions.set({ window: metrics, screen: metrics });
}
