import type { ReactElement } from 'react';

import { GrillSummary } from '@presentation/components/grills/grill-summary';

import { TiltedCard } from './tilted-card';
import { EXAMPLE_KAMADO, EXAMPLE_OFFSET } from '../example-records';

export function GrillsArt(): ReactElement {
  return (
    <>
      <TiltedCard degrees={2.5}>
        <GrillSummary grill={EXAMPLE_KAMADO} usage={{ cookCount: 31, totalMinutes: 142 * 60 }} />
      </TiltedCard>
      <TiltedCard degrees={-2.5}>
        <GrillSummary grill={EXAMPLE_OFFSET} usage={{ cookCount: 9, totalMinutes: 96 * 60 }} />
      </TiltedCard>
    </>
  );
}
