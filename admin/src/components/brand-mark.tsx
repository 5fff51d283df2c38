import type { ReactNode } from 'react';

import brandMarkSvg from '../../../assets/brand/brand-mark.svg?raw';

/** Inlined, so that the stylesheet can color it for light and dark. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <span
      aria-hidden
      className="brand-mark"
      style={{ width: size }}
      dangerouslySetInnerHTML={{ __html: brandMarkSvg }}
    />
  );
}
