import { useState } from 'react';

import type { Photo } from '../../types/api';
import {
  createGridLayout,
  updateGridLayout,
  type GridOptions,
  type GridRow,
} from '../../utils/gridRows';

/** Keeps the previous layout, so that a new page neither lays out nor renders the earlier rows. */
export function useGridRows(photos: Photo[], options: GridOptions): GridRow[] {
  const [previousLayout, setPreviousLayout] = useState(() => createGridLayout(photos, options));
  const layout = updateGridLayout(previousLayout, photos, options);
  if (layout !== previousLayout) setPreviousLayout(layout);
  return layout.rows;
}
