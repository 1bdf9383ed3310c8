import type { SensorMessage } from '@fillway/core';
import { parseQuantity } from '../imports/cells/quantities';

type SensorValues = Omit<SensorMessage, 'rowNumber' | 'externalId' | 'sensorId' | 'atMs'>;
type FieldReader = (value: unknown) => SensorValues;

/** The angle stored for a sensor that reports only whether it has fallen over. */
const FALLEN_TILT_DEG = 90;

// The working range of the 3.6 V lithium cell in the models that report a voltage.
const EMPTY_BATTERY_VOLTS = 2.7;
const FULL_BATTERY_VOLTS = 3.6;

const readMillimeters: FieldReader = (value) => ({ distanceMm: parseQuantity(value, 'length', 'mm') });
const readCentimeters: FieldReader = (value) => ({ distanceMm: parseQuantity(value, 'length', 'cm') });
const readFillPct: FieldReader = (value) => ({ fillPct: parseQuantity(value, 'percentage') });
const readTemperature: FieldReader = (value) => ({ temperatureC: parseQuantity(value, 'temperature') });
const readAngle: FieldReader = (value) => ({ tiltDeg: parseQuantity(value, 'angle') });
const readBatteryPct: FieldReader = (value) => ({ batteryPct: parseQuantity(value, 'percentage') });
const readFullFlag: FieldReader = (value) => ({ overflow: value === true });
const readFireFlag: FieldReader = (value) => ({ isFireReported: value === true });
const readBatteryFlag: FieldReader = (value) => ({ isBatteryLow: value === true });
const readFallFlag: FieldReader = (value) => ({
  tiltDeg: value === true || value === 'tilt' ? FALLEN_TILT_DEG : 0,
});

const readVolts: FieldReader = (value) => {
  // Netvox appends a warning to the number when the battery is low: "3.1(low battery)".
  const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
  const chargeRatio =
    (Number.parseFloat(text) - EMPTY_BATTERY_VOLTS) / (FULL_BATTERY_VOLTS - EMPTY_BATTERY_VOLTS);
  if (Number.isNaN(chargeRatio)) return {};
  return { batteryPct: Math.min(1, Math.max(0, chargeRatio)) * 100, isBatteryLow: /low/i.test(text) };
};

/** The output fields of each vendor's decoder. Where two fields give one value, the later field wins. */
const FIELDS_BY_SENSOR_MODEL: Record<string, Record<string, FieldReader>> = {
  'Milesight EM400, EM310-UDL': {
    distance: readMillimeters,
    position: readFallFlag,
    battery: readBatteryPct,
    temperature: readTemperature,
  },
  'Dragino LDDS75': { Distance: readMillimeters, Bat: readVolts, TempC_DS18B20: readTemperature },
  'Dragino DDS75-LB': { distance: readMillimeters, Bat: readVolts, TempC_DS18B20: readTemperature },
  'Dragino DDS75-LB, three-sample decoder': { distance1: readMillimeters, battery: readVolts },
  'Dingtek DF702': {
    level: readMillimeters,
    full: readFullFlag,
    fire: readFireFlag,
    tilt: readFallFlag,
    battery: readBatteryFlag,
    temperature: readTemperature,
  },
  'Dingtek DF703': {
    level: readMillimeters,
    alarmLevel: readFullFlag,
    alarmFire: readFireFlag,
    alarmFall: readFallFlag,
    alarmBattery: readBatteryFlag,
    angle: readAngle,
    temperature: readTemperature,
  },
  Tekelek: { ullage_cm: readCentimeters, temp_C: readTemperature },
  'Netvox R718X': {
    Distance: readMillimeters,
    FillLevel: readFillPct,
    Temp: readTemperature,
    AngleOfInclination: readAngle,
    Volt: readVolts,
  },
};

/** Models give one field name different units, so the payload is read as the model that it matches best. */
export function readDecodedPayload(payload: Record<string, unknown>): SensorValues {
  const readers = Object.values(FIELDS_BY_SENSOR_MODEL)
    .map((fields) => Object.entries(fields).filter(([name]) => Object.hasOwn(payload, name)))
    .reduce((best, candidate) => (candidate.length > best.length ? candidate : best));
  return Object.assign({}, ...readers.map(([name, readField]) => readField(payload[name])));
}
