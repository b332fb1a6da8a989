import type { ReactNode } from 'react';

/** A phone has no document title, and its navigator moves the focus itself. */
export const BrowserPage: (props: { title: string }) => ReactNode = () => null;
