import { ActionIcon } from '@mantine/core';
import { useDidUpdate, useDisclosure, useMediaQuery } from '@mantine/hooks';
import { lazy, Suspense, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useLocation, useNavigation } from 'react-router';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import classes from './AppFrame.module.css';

const MenuDrawer = lazy(async () => ({ default: (await import('./MenuDrawer')).MenuDrawer }));

/** The query at which AppFrame.module.css hides the sidebar. */
const NARROW_SCREEN_QUERY = '(width < 62em)';

interface AppFrameProps {
  /** Rendered in the sidebar, or in a drawer on narrow screens. */
  sidebar: ReactNode;
  /** Laid out as a column with the standard gap, so a page can return a fragment. */
  children: ReactNode;
}

export function AppFrame({ sidebar, children }: AppFrameProps): ReactElement {
  const [isDrawerOpen, drawer] = useDisclosure();
  const isNarrow = useMediaQuery(NARROW_SCREEN_QUERY);
  const mainRef = useRef<HTMLElement>(null);
  const location = useLocation();
  const isNavigating = useNavigation().state === 'loading';

  useDidUpdate(drawer.close, [location.key]);
  useEffect(() => {
    // Signing in or switching child mounts the frame anew. A page load starts at the skip link.
    if (navigator.userActivation.hasBeenActive) {
      mainRef.current?.focus({ preventScroll: true });
    }
  }, [location.pathname]);

  return (
    <div className={classes.frame}>
      <a href="#main" className={classes.skipLink}>
        Skip to content
      </a>
      <aside className={classes.sidebar} aria-label="Menu">
        <div className={classes.logo}>
          <Logo />
        </div>
        {sidebar}
      </aside>
      <header className={classes.topBar}>
        <Logo />
        <ActionIcon aria-label="Open menu" aria-expanded={isDrawerOpen} onClick={drawer.open}>
          <Icon name="list" size={26} />
        </ActionIcon>
      </header>
      <Suspense>
        {isNarrow && (
          <MenuDrawer isOpen={isDrawerOpen} onClose={drawer.close}>
            {sidebar}
          </MenuDrawer>
        )}
      </Suspense>
      <main id="main" ref={mainRef} tabIndex={-1} className={classes.main} aria-busy={isNavigating}>
        {children}
      </main>
    </div>
  );
}
