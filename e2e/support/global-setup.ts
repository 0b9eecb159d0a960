import { buildPortal, buildPreview } from './builds';

export default async function buildApps(): Promise<void> {
  await Promise.all([buildPortal(), buildPreview()]);
}
