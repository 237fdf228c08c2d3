import type { HistogramBin, PriceDistribution, WorkRecord } from '../services/generated';
import { formatYen } from './numbers';

export type Costs = Pick<WorkRecord, 'partsCost' | 'laborCost'>;

type Quartiles = Pick<PriceDistribution, 'p25' | 'p75'>;

export function formatTotalCost({ partsCost, laborCost }: Costs): string {
  return formatYen(partsCost + laborCost);
}

export function formatTypicalRange({ p25, p75 }: Quartiles): string {
  return p25 === p75 ? formatYen(p25) : `${formatYen(p25)} – ${formatYen(p75)}`;
}

/** `bin.to` is exclusive, and absent for an open-ended bin. */
export function overlapsTypicalRange(bin: HistogramBin, { p25, p75 }: Quartiles): boolean {
  return bin.from <= p75 && (bin.to ?? Infinity) > p25;
}
