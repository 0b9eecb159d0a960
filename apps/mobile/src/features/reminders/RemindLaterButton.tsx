import type { FunctionComponent } from 'react';

export const RemindLaterButton: FunctionComponent<{ taskId: string; date: string }> = () => null;
