import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Row } from '@/components/atoms/layout';
import type { Fact } from '@/lib/wording/status-label';

export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card>
      {facts.map(({ label, value }) => (
        <Row key={label} isSpread accessible>
          <AppText color="textMuted">{label}</AppText>
          <AppText variant="numeric">{value}</AppText>
        </Row>
      ))}
    </Card>
  );
}
