import {
  type ContainerHistory,
  DAY_MS,
  EARLY_COLLECTION_PCT,
  HOUR_MS,
  listOverflowRanges,
  listPickups,
  listUnrecordedEmptyingTimesMs,
  type Statistics,
  type TimeRange,
} from '@fillway/core';
import type { StatisticsContainer } from '../models/statisticsModel';
import type { LocalDay } from './period';

const RANKING_LENGTH = 10;
const BAND_WIDTH_PCT = 20;
const BAND_COUNT = 100 / BAND_WIDTH_PCT;

type Totals = Omit<Statistics, 'from' | 'to' | 'timeZone'>;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function toHours(durationMs: number): number {
  return roundToTenth(durationMs / HOUR_MS);
}

function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function computeMedian(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Sums the statistics of a period one container at a time, so that only one history is in memory. */
export class StatisticsAccumulator {
  private readonly days: (LocalDay & { collectionCount: number; overflowMs: number })[];
  private readonly bandCounts = new Array<number>(BAND_COUNT).fill(0);
  private readonly dueDurationsMs: number[] = [];
  private readonly overflowing: Statistics['mostOverflowing'] = [];
  private readonly emptiedEarly: Statistics['mostEmptiedEarly'] = [];
  private containerCount = 0;
  private fillPctSum = 0;
  private unrecordedEmptyingCount = 0;

  constructor(
    private readonly period: TimeRange,
    days: LocalDay[],
    private readonly now: Date,
  ) {
    this.days = days.map((day) => ({ ...day, collectionCount: 0, overflowMs: 0 }));
  }

  addContainer(container: StatisticsContainer, history: ContainerHistory): void {
    this.containerCount += 1;
    this.addPickups(container, history);
    this.addOverflow(container, history);
    this.unrecordedEmptyingCount += listUnrecordedEmptyingTimesMs(history).filter((atMs) =>
      this.isInPeriod(atMs),
    ).length;
  }

  computeTotals(): Totals {
    const measuredCount = computeSum(this.bandCounts);
    return {
      containerCount: this.containerCount,
      collectionCount: computeSum(this.days.map((day) => day.collectionCount)),
      meanFillAtPickupPct: measuredCount === 0 ? null : roundToTenth(this.fillPctSum / measuredCount),
      earlyCollectionCount: computeSum(this.emptiedEarly.map((entry) => entry.earlyCollectionCount)),
      overflowHours: toHours(computeSum(this.days.map((day) => day.overflowMs))),
      medianDueToCollectedHours:
        this.dueDurationsMs.length === 0 ? null : toHours(computeMedian(this.dueDurationsMs)),
      unrecordedEmptyingCount: this.unrecordedEmptyingCount,
      days: this.days.map(({ date, collectionCount, overflowMs }) => ({
        date,
        collectionCount,
        overflowHours: toHours(overflowMs),
      })),
      fillAtPickupBands: this.bandCounts.map((collectionCount, index) => ({
        fromPct: index * BAND_WIDTH_PCT,
        toPct: (index + 1) * BAND_WIDTH_PCT,
        collectionCount,
      })),
      mostOverflowing: this.overflowing
        .toSorted((first, second) => second.overflowHours - first.overflowHours)
        .slice(0, RANKING_LENGTH),
      mostEmptiedEarly: this.emptiedEarly
        .toSorted(
          (first, second) =>
            second.earlyCollectionCount - first.earlyCollectionCount ||
            first.meanFillAtPickupPct - second.meanFillAtPickupPct,
        )
        .slice(0, RANKING_LENGTH),
    };
  }

  private isInPeriod(atMs: number): boolean {
    return atMs >= this.period.fromMs && atMs < this.period.toMs;
  }

  private findDayIndex(atMs: number): number {
    // Days differ in length, so the quotient only tells where to start the search.
    let index = Math.max(0, Math.floor((atMs - this.period.fromMs) / DAY_MS) - 1);
    while (this.days[index].toMs <= atMs) index++;
    return index;
  }

  private addPickups(
    { id: containerId, label, address }: StatisticsContainer,
    history: ContainerHistory,
  ): void {
    const fillPcts: number[] = [];
    for (const { atMs, fillPct, dueDurationMs } of listPickups(history)) {
      if (!this.isInPeriod(atMs)) continue;
      this.days[this.findDayIndex(atMs)].collectionCount += 1;
      if (dueDurationMs !== null) this.dueDurationsMs.push(dueDurationMs);
      if (fillPct !== null) fillPcts.push(fillPct);
    }
    for (const fillPct of fillPcts)
      this.bandCounts[Math.min(BAND_COUNT - 1, Math.floor(fillPct / BAND_WIDTH_PCT))] += 1;
    this.fillPctSum += computeSum(fillPcts);

    const earlyCollectionCount = fillPcts.filter((fillPct) => fillPct < EARLY_COLLECTION_PCT).length;
    if (earlyCollectionCount === 0) return;
    const meanFillAtPickupPct = roundToTenth(computeSum(fillPcts) / fillPcts.length);
    this.emptiedEarly.push({ containerId, label, address, earlyCollectionCount, meanFillAtPickupPct });
  }

  private addOverflow(
    { id: containerId, label, address }: StatisticsContainer,
    history: ContainerHistory,
  ): void {
    let overflowMs = 0;
    for (const range of listOverflowRanges(history)) {
      const toMs = Math.min(range.toMs, this.period.toMs, this.now.getTime());
      let fromMs = Math.max(range.fromMs, this.period.fromMs);
      while (fromMs < toMs) {
        const day = this.days[this.findDayIndex(fromMs)];
        const durationMs = Math.min(toMs, day.toMs) - fromMs;
        day.overflowMs += durationMs;
        overflowMs += durationMs;
        fromMs += durationMs;
      }
    }
    if (toHours(overflowMs) > 0)
      this.overflowing.push({ containerId, label, address, overflowHours: toHours(overflowMs) });
  }
}
