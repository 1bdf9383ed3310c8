import type { Container, Organization, Team, User } from '@fillway/core';
import type { AppContext } from '../../src/context';
import { prepareStatement } from '../../src/database/connection';
import { createId } from '../../src/database/ids';
import { getContainer } from '../../src/models/containerModel';
import { insertOrganization } from '../../src/models/organizationModel';
import { insertTeam } from '../../src/models/teamModel';
import { insertUser } from '../../src/models/userModel';
import { issueUpdatedAt } from '../../src/services/containerSyncService';

export const TEST_PASSWORD = 'correct horse battery';
export const TEST_BCRYPT_COST = 4;
/** A result of hashPassword(TEST_PASSWORD, TEST_BCRYPT_COST), which keeps seeding synchronous. */
const TEST_PASSWORD_HASH = '$2b$04$HILm92tzDTf98CzD1SKg.ep30UU1gwQqlbwPe6W5GyjiZg9zDPzbe';

export type ContainerSeed = Partial<Container> & {
  emptyDistanceMm?: number | null;
  fullDistanceMm?: number | null;
};

const INSERT_CONTAINER = `
  INSERT INTO containers (
    id, org_id, team_id, external_id, sensor_id, label, stream, lat, lng, address, capacity_l, due_threshold_pct,
    empty_distance_mm, full_distance_mm, fill_pct, is_overflow_reported, temperature_c, battery_pct,
    fill_rate_pct_per_hour, last_reading_at, updated_at)
  VALUES (
    @id, @orgId, @teamId, @externalId, @sensorId, @label, @stream, @lat, @lng, @address, @capacityL, @dueThresholdPct,
    @emptyDistanceMm, @fullDistanceMm, @fillPct, @isOverflowReported, @temperatureC, @batteryPct,
    @fillRatePctPerHour, @lastReadingAt, @updatedAt)`;

/** A `fillPct` without `lastReadingAt` is dated now. No row is added to the readings table. */
function seedContainer(context: AppContext, orgId: string, seed: ContainerSeed): Container {
  const { id = createId(), fillPct = null, isOverflowReported = false } = seed;
  prepareStatement(context.database, INSERT_CONTAINER).run({
    externalId: id,
    sensorId: null,
    label: `Container ${seed.externalId ?? id}`,
    stream: 'trash',
    lat: 42.37,
    lng: -71.11,
    address: null,
    capacityL: 240,
    dueThresholdPct: 80,
    emptyDistanceMm: null,
    fullDistanceMm: null,
    temperatureC: null,
    batteryPct: null,
    fillRatePctPerHour: null,
    lastReadingAt: fillPct === null ? null : context.clock().toISOString(),
    ...seed,
    id,
    orgId,
    fillPct,
    isOverflowReported: Number(isOverflowReported),
    updatedAt: issueUpdatedAt(context, orgId),
  });
  return getContainer(context.database, orgId, id, context.clock());
}

/** Inserts an organisation with a default team, a supervisor and a collector, and without alert rules. */
export function seedOrganization(
  context: AppContext,
  seed: Partial<Organization> & { emailDomain?: string } = {},
) {
  const { database } = context;
  const { id: orgId = createId(), emailDomain = `${orgId}.example` } = seed;
  insertOrganization(database, {
    name: 'Test City',
    sensorTimeoutHours: 6,
    timeZone: 'UTC',
    ...seed,
    id: orgId,
  });

  function addTeam(overrides: Partial<Team> = {}): Team {
    const id = createId();
    const team = { id, orgId, name: `Team ${id}`, zonePolygon: null, isDefault: false, ...overrides };
    insertTeam(database, team);
    return team;
  }

  const teamId = addTeam({ name: 'Default team', isDefault: true }).id;

  /** The user's password is TEST_PASSWORD. */
  function addUser(overrides: Partial<User> = {}): User {
    const id = createId();
    const user: User = {
      id,
      orgId,
      email: `${id}@${emailDomain}`,
      name: `User ${id}`,
      role: 'collector',
      teamIds: [teamId],
      isDisabled: false,
      ...overrides,
    };
    insertUser(database, user, TEST_PASSWORD_HASH);
    return user;
  }

  return {
    orgId,
    teamId,
    supervisor: addUser({ name: 'Sam Supervisor', email: `supervisor@${emailDomain}`, role: 'supervisor' }),
    collector: addUser({ name: 'Cleo Collector', email: `collector@${emailDomain}` }),
    addTeam,
    addUser,
    addContainer: (overrides: ContainerSeed = {}) => seedContainer(context, orgId, { teamId, ...overrides }),
  };
}

export type SeededOrganization = ReturnType<typeof seedOrganization>;
