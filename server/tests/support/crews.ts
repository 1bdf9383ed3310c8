import { randomUUID } from 'node:crypto';
import { publishedRouteSchema, type Container, type PushNotification, type User } from '@fillway/core';
import { startFleetServer } from './fleet';

/** A fleet server with two signed-in drivers, a vehicle each, and the due containers A, B and C. */
export async function startCrewServer() {
  const fleet = await startFleetServer();
  const { server, supervisor } = fleet;

  async function addCrew(user: User, vehicleName: string) {
    const client = await server.signIn(user);
    const buildVisit = ({ id }: Container) => ({
      id: randomUUID(),
      containerId: id,
      at: server.context.clock(),
    });
    return {
      user,
      client,
      vehicle: await fleet.addVehicle({ name: vehicleName, driverUserId: user.id }),
      async getRoute() {
        return publishedRouteSchema
          .strict()
          .nullable()
          .parse((await client.get('/me/route').expect(200)).body);
      },
      async listPlanNotifications() {
        const notifications: PushNotification[] = (await client.get('/notifications?afterId=0').expect(200))
          .body.items;
        return notifications.filter(({ type }) => type === 'plan').map(({ data }) => data);
      },
      async collectContainer(container: Container) {
        return (
          await client
            .post('/collections')
            .send({ ...buildVisit(container), fillAtPickup: 'full' })
            .expect(201)
        ).body;
      },
      async skipContainer(container: Container) {
        await client
          .post('/skips')
          .send({ ...buildVisit(container), reason: 'blocked' })
          .expect(201);
      },
    };
  }

  async function publishRoutes(...plan: Parameters<typeof fleet.seedReadyPlan>) {
    const planId = fleet.seedReadyPlan(...plan);
    await supervisor.post(`/plans/${planId}/publish`).expect(200);
    return planId;
  }

  /** The containers that a phone's delta sync receives because of `action`. */
  async function listSyncedContainers(action: () => PromiseLike<unknown>): Promise<Container[]> {
    const { serverTime } = (await supervisor.get('/containers')).body;
    await action();
    return (await supervisor.get('/containers').query({ updatedSince: serverTime })).body.items;
  }

  return {
    ...fleet,
    firstCrew: await addCrew(server.collector, 'Truck 1'),
    secondCrew: await addCrew(server.addUser({ name: 'Dana Driver' }), 'Truck 2'),
    containerA: fleet.addDueContainer('A'),
    containerB: fleet.addDueContainer('B'),
    containerC: fleet.addDueContainer('C'),
    publishRoutes,
    listSyncedContainers,
  };
}
