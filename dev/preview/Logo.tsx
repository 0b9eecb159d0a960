import { logoSvg } from '@daily-routine/design/logo-svg.generated';
import type { ReactElement } from 'react';

const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(logoSvg)}`;

export function Logo({ size }: { size: number }): ReactElement {
  return <img src={LOGO_URL} alt="" width={size} height={size} />;
}
