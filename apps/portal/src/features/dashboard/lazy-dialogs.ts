// These load on demand, to keep the modal and form libraries out of the dashboard's chunk.
// A chunk cannot load offline, so the buttons that open them are disabled then.
import { lazy } from 'react';

export const NotYetDialog = lazy(async () => ({
  default: (await import('./NotYetDialog')).NotYetDialog,
}));

export const MarkDoneDialog = lazy(async () => ({
  default: (await import('./MarkDoneDialog')).MarkDoneDialog,
}));

export const TaskDialog = lazy(async () => ({
  default: (await import('../tasks/TaskDialog')).TaskDialog,
}));
