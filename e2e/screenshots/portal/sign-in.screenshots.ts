import { test } from '../../support/fixtures';
import { captureVariants, createVariants } from '../support/capture';

test('sign-in', async ({ openPortal }) => {
  const portal = await openPortal(null);
  await portal.getByRole('textbox', { name: /^Email/ }).waitFor();
  await captureVariants(portal, 'email', {
    variants: createVariants({ width: 1440, height: 900 }, { width: 360, height: 740 }),
  });
});
