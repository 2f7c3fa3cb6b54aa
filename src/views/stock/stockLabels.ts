import type { StockGrain } from '../../types';
import type { Segment } from '../components';

export const STOCK_GRAIN_SEGMENTS: Segment<StockGrain>[] = [
  { value: 'length', label: 'Along length' },
  { value: 'width', label: 'Along width' },
  { value: 'none', label: 'None' },
];
