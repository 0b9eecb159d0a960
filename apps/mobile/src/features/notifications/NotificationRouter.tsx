import type { FunctionComponent } from 'react';

export const NotificationRouter: FunctionComponent = () => null;
