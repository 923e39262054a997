import type { TerrainGrid } from '@/scripts/sources/types';
import FlatQueue from 'flatqueue';

import type { ScalarField } from './raster';

export interface Drainage {
  /** The cell into which each cell drains. A cell on the grid's edge drains into itself. */
  receiverIndexes: Int32Array;
  /** Every cell, each after its receiver. */
  upstreamOrder: number[];
  catchmentsKm2: ScalarField;
}

/** Floods the grid inwards from its edge, lowest cell first, so that even a hollow has a way out. */
export function computeDrainage({ heightsM, columnCount, rowCount, cellSizeM }: TerrainGrid): Drainage {
  const receiverIndexes = new Int32Array(heightsM.length).fill(-1);
  const gradients = new Float32Array(heightsM.length);
  const isFlooded = new Uint8Array(heightsM.length);
  const upstreamOrder: number[] = [];
  const queue = new FlatQueue<number>();
  const neighbours = [-1, 0, 1]
    .flatMap((row) =>
      [-1, 0, 1].map((column) => ({ offset: row * columnCount + column, run: Math.hypot(row, column) })),
    )
    .filter(({ offset }) => offset !== 0);

  heightsM.forEach((heightM, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    if (column > 0 && row > 0 && column < columnCount - 1 && row < rowCount - 1) return;

    receiverIndexes[index] = index;
    isFlooded[index] = 1;
    queue.push(index, heightM);
  });

  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    upstreamOrder.push(index);
    isFlooded[index] = 1;

    for (const { offset, run } of neighbours) {
      const donorIndex = index + offset;
      if (donorIndex < 0 || donorIndex >= heightsM.length || isFlooded[donorIndex]) continue;

      const gradient = (heightsM[donorIndex] - heightsM[index]) / run;
      const isQueued = receiverIndexes[donorIndex] !== -1;
      if (!isQueued) queue.push(donorIndex, heightsM[donorIndex]);
      if (isQueued && gradient <= gradients[donorIndex]) continue;

      receiverIndexes[donorIndex] = index;
      gradients[donorIndex] = gradient;
    }
  }

  const catchmentsKm2 = new Float32Array(heightsM.length).fill((cellSizeM / 1000) ** 2);
  for (const index of [...upstreamOrder].reverse()) {
    if (receiverIndexes[index] !== index) catchmentsKm2[receiverIndexes[index]] += catchmentsKm2[index];
  }

  return { receiverIndexes, upstreamOrder, catchmentsKm2 };
}
