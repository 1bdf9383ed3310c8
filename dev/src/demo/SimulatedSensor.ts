import { type Container, HOUR_MS, type ReadingItem } from '@fillway/core';
import { randomLogNormal } from 'd3-random';

const MEDIAN_FILL_PCT_PER_HOUR = 0.9;
const DUMPING_EVENTS_PER_HOUR = 0.0003;
const RODENT_EVENTS_PER_HOUR = 0.0003;
const TIPPING_EVENTS_PER_HOUR = 0.0001;

type SensorValues = Required<
  Pick<ReadingItem, 'externalId' | 'fillPct' | 'temperatureC' | 'tiltDeg' | 'batteryPct' | 'rodentEvent'>
>;

/** A container that fills at its own rate, mostly by day, with rare dumping, rodents and tipping. */
export class SimulatedSensor {
  fillPct: number;
  private readonly fillPctPerHour: number;
  private readonly batteryPct: number;
  private isTipped = false;

  constructor(
    readonly container: Pick<Container, 'id' | 'externalId' | 'teamId'>,
    private lastReadAtMs: number,
    private readonly getRandom: () => number,
  ) {
    this.fillPct = getRandom() * 85;
    this.fillPctPerHour = randomLogNormal.source(getRandom)(Math.log(MEDIAN_FILL_PCT_PER_HOUR), 0.5)();
    this.batteryPct = Math.round(100 - getRandom() ** 2 * 82);
  }

  emptyContainer(): void {
    this.fillPct = this.getRandom() * 6;
    this.isTipped = false;
  }

  takeReading(atMs: number): SensorValues {
    const elapsedHours = (atMs - this.lastReadAtMs) / HOUR_MS;
    // 1 in mid-afternoon and -1 before dawn.
    const dayPhase = Math.cos(((new Date(atMs).getHours() - 15) / 12) * Math.PI);
    const dumpedPct = this.getRandom() < DUMPING_EVENTS_PER_HOUR * elapsedHours ? 40 : 0;
    const addedPct = this.fillPctPerHour * elapsedHours * (1 + 0.8 * dayPhase) * 2 * this.getRandom();

    this.lastReadAtMs = atMs;
    this.fillPct = Math.min(100, this.fillPct + addedPct + dumpedPct);
    this.isTipped ||= this.getRandom() < TIPPING_EVENTS_PER_HOUR * elapsedHours;
    return {
      externalId: this.container.externalId,
      fillPct: Math.round(this.fillPct),
      temperatureC: Math.round(15 + 5 * dayPhase + 2 * this.getRandom()),
      tiltDeg: this.isTipped ? 85 : 1,
      batteryPct: this.batteryPct,
      rodentEvent: this.getRandom() < RODENT_EVENTS_PER_HOUR * elapsedHours,
    };
  }
}
