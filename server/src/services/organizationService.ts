import { DEFAULT_SENSOR_TIMEOUT_HOURS, type User } from '@fillway/core';
import type { AppContext } from '../context';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { insertOrganization } from '../models/organizationModel';
import { insertTeam } from '../models/teamModel';
import { createDefaultAlertRules } from './alertRuleService';
import { hashPassword } from './passwordService';
import { createUser } from './userService';

const DEFAULT_TEAM_NAME = 'Default team';

interface OrganizationInput {
  name: string;
  timeZone: string;
  email: string;
  userName: string;
  password: string;
}

/** Creates the organisation with its default team and alert rules, and returns its first supervisor. */
export async function createOrganization(
  context: AppContext,
  { name, timeZone, email, userName, password }: OrganizationInput,
): Promise<User> {
  const { database, config } = context;
  const passwordHash = await hashPassword(password, config.bcryptCost);
  const orgId = createId();
  const teamId = createId();
  return runTransaction(context, () => {
    insertOrganization(database, {
      id: orgId,
      name,
      timeZone,
      sensorTimeoutHours: DEFAULT_SENSOR_TIMEOUT_HOURS,
    });
    insertTeam(database, { id: teamId, orgId, name: DEFAULT_TEAM_NAME, zonePolygon: null, isDefault: true });
    createDefaultAlertRules(database, orgId);
    return createUser(
      context,
      { orgId, email, name: userName, role: 'supervisor', teamIds: [teamId] },
      passwordHash,
    );
  });
}
