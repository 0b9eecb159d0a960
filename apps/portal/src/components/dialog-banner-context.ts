import { createContext, type ReactNode } from 'react';

/** Every dialog shows this above its title, because a dialog covers the page's own banners. */
export const DialogBannerContext = createContext<ReactNode>(null);
