import { createContext, type ReactNode } from 'react';
import { useIsSystemDark } from '../platform/dark-mode';

export const IsDarkContext = createContext(false);

/** The scheme is read once, so components that render during a change cannot disagree about it. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useIsSystemDark();
  return <IsDarkContext value={isDark}>{children}</IsDarkContext>;
}
