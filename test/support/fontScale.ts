import { Dimensions } from 'react-native';

/** React Native's Jest preset starts at 2. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
