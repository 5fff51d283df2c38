import type { ReactNode } from 'react';

import { BRAND_MARK } from '../theme/brand-mark-paths';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={BRAND_MARK.viewBox}
      fill="none"
      strokeWidth={BRAND_MARK.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={BRAND_MARK.housePath} stroke="var(--color-text)" />
      <path d={BRAND_MARK.clockHandsPath} stroke="var(--color-info)" />
    </svg>
  );
}
