import type { FunctionComponent } from 'react';

export const ReminderBanner: FunctionComponent = () => null;
