import type { FunctionComponent } from 'react';

export const OpenAlertBanner: FunctionComponent = () => null;
