import type { PropsWithChildren } from 'react';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

export function FormSection({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: string }>) {
  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </Row>
      {children}
    </Card>
  );
}
