import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from './theme';

const TAB_BAR_HEIGHT = 68;

/** The height of the focused screen's footer, or 0 if it has none. */
export const footerHeightAtom = atom(0);

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** Returns the distance from the window's bottom that clears the keyboard, tab bar and footer. */
export function useToastOffset(): number {
  const systemHeight = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const barHeight = Math.max(TAB_BAR_HEIGHT, useAtomValue(footerHeightAtom));
  return systemHeight + barHeight + SPACING.md;
}
