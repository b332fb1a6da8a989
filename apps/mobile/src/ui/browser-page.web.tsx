import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type * as native from './browser-page';

const APP_NAME = document.title;

/** Sets the document title, and restores the keyboard focus when the user returns to the screen. */
export const BrowserPage: typeof native.BrowserPage = ({ title }) => {
  const lastFocusedElement = useRef<Element | null>(null);

  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${APP_NAME}`;
      return () => {
        document.title = APP_NAME;
      };
    }, [title]),
  );

  useFocusEffect(
    useCallback(() => {
      const element = lastFocusedElement.current;
      if (element instanceof HTMLButtonElement) element.focus({ preventScroll: true });
      return () => {
        lastFocusedElement.current = document.activeElement;
      };
    }, []),
  );
  return null;
};
