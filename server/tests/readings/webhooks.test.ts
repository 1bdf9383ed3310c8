import { describe, expect, test } from 'vitest';
import { getTimeAt, startSensorScenario } from '../support/sensorScenario';

const SENSOR = { sensorId: 'A84041B2C3D4E5F6', emptyDistanceMm: 1200, fullDistanceMm: 200 };

function buildUplink(payload?: object) {
  return {
    end_device_ids: { device_id: 'bin-a', dev_eui: SENSOR.sensorId },
    received_at: '2026-03-02T11:59:00.123456789Z',
    uplink_message: { f_port: 2, decoded_payload: payload },
  };
}

function buildChirpStackEvent(fields: object) {
  return {
    time: '2026-03-02T12:59:00+01:00',
    deviceInfo: { devEui: SENSOR.sensorId.toLowerCase() },
    ...fields,
  };
}

describe('decoded payloads', () => {
  test.each([
    [
      'Milesight EM400',
      { distance: 450, position: 'tilt', battery: 88, temperature: 14.5 },
      { tiltDeg: 90, batteryPct: 88, temperatureC: 14.5 },
    ],
    [
      'Dragino LDDS75',
      { Distance: '450 mm', Bat: 3.33, TempC_DS18B20: '12.50' },
      { batteryPct: 70, temperatureC: 12.5 },
    ],
    ['Dragino DDS75-LB', { distance: 450, Bat: 3.6 }, { batteryPct: 100 }],
    [
      'Dragino DDS75-LB with a probe',
      { distance: 450, Bat: 3.6, TempC_DS18B20: '12.50' },
      { temperatureC: 12.5 },
    ],
    [
      'Dragino DDS75-LB with three samples',
      { distance1: 450, distance2: 452, distance3: 449, battery: 3 },
      { batteryPct: 33 },
    ],
    [
      'Dingtek DF702',
      { level: '450 mm', full: false, fire: false, tilt: false, battery: false, temperature: '25 ℃' },
      { tiltDeg: 0, batteryPct: null, temperatureC: 25 },
    ],
    [
      'Dingtek DF703',
      {
        level: 450,
        alarmLevel: true,
        alarmFire: false,
        alarmFall: false,
        alarmBattery: false,
        angle: -7,
        temperature: 9,
      },
      { overflow: true, tiltDeg: 7 },
    ],
    ['Tekelek', { ullage_cm: 45, temp_C: 8 }, { temperatureC: 8 }],
    [
      'Netvox R718X',
      { Distance: 450, FillLevel: 0, Temp: 6, AngleOfInclination: 3, Volt: 3.6 },
      { temperatureC: 6, tiltDeg: 3 },
    ],
  ])('reads a %s payload', async (_model, payload, expectedValues) => {
    const { platform, supervisor, container } = await startSensorScenario(SENSOR);
    await platform.post('/ingest/things-stack').send(buildUplink(payload));
    const { body } = await supervisor.get(`/containers/${container.id}/readings`);
    expect(body.items).toMatchObject([{ at: '2026-03-02T11:59:00.123Z', fillPct: 75, ...expectedValues }]);
  });

  test.each([
    [{ Distance: 450, FillLevel: 62 }, 62],
    [{ Distance: 0, FillLevel: 100 }, null],
  ])('an uncalibrated container reads %o as %s', async (payload, expectedFillPct) => {
    const scenario = await startSensorScenario({ sensorId: SENSOR.sensorId });
    await scenario.platform.post('/ingest/things-stack').send(buildUplink(payload));
    expect(await scenario.getContainer()).toMatchObject({ fillPct: expectedFillPct });
  });

  test.each([
    ['high_temperature', { level: 450, fire: true }],
    ['low_battery', { level: 450, alarmBattery: true }],
    ['low_battery', { Distance: 450, Volt: '3.1(low battery)' }],
    ['tilt', { distance: 0, position: 'tilt' }],
  ])("the sensor's own alarm fires a %s rule for %o", async (eventType, payload) => {
    const scenario = await startSensorScenario(SENSOR);
    await scenario.addRule(eventType);
    await scenario.platform.post('/ingest/things-stack').send(buildUplink(payload));
    expect(await scenario.listAlerts()).toMatchObject([{ eventType }]);
  });
});

describe('The Things Stack', () => {
  test('identifies a device by device_id when it has no dev_eui', async () => {
    const scenario = await startSensorScenario({ ...SENSOR, sensorId: 'bin-a' });
    const uplink = { ...buildUplink({ distance: 700 }), end_device_ids: { device_id: 'bin-a' } };
    await scenario.platform.post('/ingest/things-stack').send(uplink);
    expect(await scenario.getContainer()).toMatchObject({ fillPct: 50 });
  });

  test('answers 200 to a join event', async () => {
    const { platform } = await startSensorScenario(SENSOR);
    const response = await platform
      .post('/ingest/things-stack')
      .send({ end_device_ids: { dev_eui: SENSOR.sensorId }, join_accept: {} });
    expect(response).toMatchObject({ status: 200, body: { acceptedCount: 0, missingFillCount: 0 } });
  });

  test("answers 422 to another platform's body", async () => {
    const { platform } = await startSensorScenario(SENSOR);
    const response = await platform.post('/ingest/things-stack').send(buildChirpStackEvent({}));
    expect(response).toMatchObject({
      status: 422,
      body: { error: { details: { field: 'end_device_ids' } } },
    });
  });
});

describe('ChirpStack', () => {
  test('matches a lower-case devEui to an upper-case sensorId', async () => {
    const scenario = await startSensorScenario(SENSOR);
    await scenario.platform
      .post('/ingest/chirpstack?event=up')
      .send(buildChirpStackEvent({ object: { distance: 700 } }));
    expect(await scenario.getContainer()).toMatchObject({ fillPct: 50, lastReadingAt: getTimeAt(-1) });
  });

  test('matches a devEui to the externalId of a container that has no sensorId', async () => {
    const scenario = await startSensorScenario({ ...SENSOR, sensorId: null, externalId: SENSOR.sensorId });
    await scenario.platform
      .post('/ingest/chirpstack?event=up')
      .send(buildChirpStackEvent({ object: { distance: 700 } }));
    expect(await scenario.getContainer()).toMatchObject({ fillPct: 50 });
  });

  test.each([
    [{ batteryLevel: 92.9 }, 93],
    [{ batteryLevel: 0, batteryLevelUnavailable: true }, null],
    [{ batteryLevel: 0, externalPowerSource: true }, null],
  ])('the status event %o gives a batteryPct of %s', async (status, expectedBatteryPct) => {
    const scenario = await startSensorScenario(SENSOR);
    await scenario.platform
      .post('/ingest/chirpstack?event=status')
      .send(buildChirpStackEvent(status))
      .expect(200);
    expect(await scenario.getContainer()).toMatchObject({ batteryPct: expectedBatteryPct });
  });

  test('stores an uplink that has the time of its status event', async () => {
    const scenario = await startSensorScenario(SENSOR);
    await scenario.platform
      .post('/ingest/chirpstack?event=status')
      .send(buildChirpStackEvent({ batteryLevel: 90 }));
    await scenario.platform
      .post('/ingest/chirpstack?event=up')
      .send(buildChirpStackEvent({ object: { distance: 700 } }));
    expect(await scenario.getContainer()).toMatchObject({ fillPct: 50 });
  });

  test('answers 200 for an unknown device', async () => {
    const { platform } = await startSensorScenario();
    const response = await platform
      .post('/ingest/chirpstack?event=up')
      .send(buildChirpStackEvent({ object: { distance: 700 } }));
    expect(response).toMatchObject({ status: 200, body: { rejectedCount: 1 } });
  });

  test('answers 415 to a Protobuf body', async () => {
    const { platform } = await startSensorScenario(SENSOR);
    const response = await platform
      .post('/ingest/chirpstack?event=up')
      .type('application/octet-stream')
      .send(Buffer.from([10, 2]));
    expect(response.status).toBe(415);
  });
});

describe('FIWARE', () => {
  test.each([
    ['keyValues', { fillingLevel: 0.4 }, 0],
    ['normalized', { fillingLevel: { type: 'Number', value: 0.4, metadata: {} } }, 0],
    ['dated', { fillingLevel: 0.4, dateObserved: getTimeAt(-5) }, -5],
    [
      'metadata-dated',
      { fillingLevel: { value: 0.4, metadata: { TimeInstant: { value: getTimeAt(-9) } } } },
      -9,
    ],
  ])('reads fillingLevel 0.4 of a %s entity as 40 %%', async (_format, attributes, expectedMinutes) => {
    const scenario = await startSensorScenario();
    await scenario.platform
      .post('/ingest/fiware')
      .send({ subscriptionId: '1', data: [{ id: 'A', type: 'WasteContainer', ...attributes }] });
    expect(await scenario.getContainer()).toMatchObject({
      fillPct: 40,
      lastReadingAt: getTimeAt(expectedMinutes),
    });
  });

  test('takes no fill value from a fillingLevel above 1', async () => {
    const { platform } = await startSensorScenario();
    const { body } = await platform.post('/ingest/fiware').send({ data: [{ id: 'A', fillingLevel: 40 }] });
    expect(body).toMatchObject({ acceptedCount: 0, missingFillCount: 1 });
  });
});
