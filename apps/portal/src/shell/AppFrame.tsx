import { ActionIcon, Drawer } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useLocation, useNavigation } from 'react-router';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import classes from './AppFrame.module.css';

interface AppFrameProps {
  /** Rendered in the sidebar, or in a drawer on narrow screens. */
  sidebar: ReactNode;
  /** Laid out as a column with the standard gap, so a page can return a fragment. */
  children: ReactNode;
}

export function AppFrame({ sidebar, children }: AppFrameProps): ReactElement {
  const [isDrawerOpen, drawer] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);
  const location = useLocation();
  const isNavigating = useNavigation().state === 'loading';

  useDidUpdate(drawer.close, [location.key]);
  useDidUpdate(() => mainRef.current?.focus({ preventScroll: true }), [location.pathname]);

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
      <Drawer.Root
        opened={isDrawerOpen}
        onClose={drawer.close}
        position="right"
        size="18.5rem"
        classNames={{ content: classes.drawer, body: classes.drawerBody }}
      >
        <Drawer.Overlay backgroundOpacity={0.45} />
        <Drawer.Content>
          <Drawer.Header role="presentation" py="sm">
            <Drawer.Title fz="lg" fw={600} px="sm">
              Menu
            </Drawer.Title>
            <Drawer.CloseButton
              aria-label="Close menu"
              size={44}
              radius="xl"
              icon={<Icon name="x" />}
            />
          </Drawer.Header>
          <Drawer.Body>{sidebar}</Drawer.Body>
        </Drawer.Content>
      </Drawer.Root>
      <main id="main" ref={mainRef} tabIndex={-1} className={classes.main} aria-busy={isNavigating}>
        {children}
      </main>
    </div>
  );
}
