import { Drawer } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../components/Icon';
import classes from './AppFrame.module.css';

interface MenuDrawerProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function MenuDrawer({ isOpen, onClose, children }: MenuDrawerProps): ReactElement {
  return (
    <Drawer.Root
      opened={isOpen}
      onClose={onClose}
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
        <Drawer.Body>{children}</Drawer.Body>
      </Drawer.Content>
    </Drawer.Root>
  );
}
