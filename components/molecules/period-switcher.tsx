import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { IconButton } from '@/components/atoms/icon-button';
import { Column, Row } from '@/components/atoms/layout';

export interface PeriodSwitcherProps {
  /** `week` in "Previous week". */
  periodName: string;
  onStep: (direction: -1 | 1) => void;
  /** The current period: text, or a control. */
  children: ReactNode;
}

export function PeriodSwitcher({
  periodName,
  onStep,
  children,
}: PeriodSwitcherProps): ReactElement {
  return (
    <Row gap="xs">
      <IconButton icon="chevron-left" label={`Previous ${periodName}`} onPress={() => onStep(-1)} />
      <Column isFlexible>
        {typeof children === 'string' ? (
          <AppText variant="headline" isCentered aria-live="polite">
            {children}
          </AppText>
        ) : (
          children
        )}
      </Column>
      <IconButton icon="chevron-right" label={`Next ${periodName}`} onPress={() => onStep(1)} />
    </Row>
  );
}
