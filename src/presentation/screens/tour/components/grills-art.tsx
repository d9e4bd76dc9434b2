import type { ReactElement } from 'react';

import { GrillIllustration } from '@presentation/components/art/grill-illustration';
import { Row } from '@presentation/components/layout/stacks';

import { EXAMPLE_KAMADO, EXAMPLE_OFFSET } from '../example-records';

export function GrillsArt(): ReactElement {
  return (
    <Row>
      <GrillIllustration type={EXAMPLE_KAMADO.type} size={156} />
      <GrillIllustration type={EXAMPLE_OFFSET.type} size={156} />
    </Row>
  );
}
