import range from 'lodash/range';

import {runFaultSimulation} from './simulation';

const SEED_COUNT = Number(process.env.FAULT_SEEDS ?? 4);

test.each(range(1, SEED_COUNT + 1))(
  'no invariant breaks under the faults of seed %i',
  async seed => {
    expect(await runFaultSimulation(seed)).toEqual([]);
  },
);
