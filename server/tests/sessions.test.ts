import { DAY_MS } from '@fillway/core';
import jwt from 'jsonwebtoken';
import { describe, expect, test } from 'vitest';
import { createLogger } from '../src/logger';
import { connectPush } from './support/pushClient';
import { TEST_PASSWORD } from './support/seed';
import { createClient, startTestServer, type TestServer } from './support/testServer';

const EMAIL = 'collector@city.example';

function postLogin(server: TestServer, password = TEST_PASSWORD, email = EMAIL) {
  return server.anonymous.post('/auth/login').send({ email, password });
}

describe('sign-in', () => {
  test('returns a token that identifies the user', async () => {
    const server = await startTestServer();

    const { body } = await postLogin(server);

    expect(body.user).toEqual(server.collector);
    expect((await createClient(server.url, body.token).get('/me')).body).toEqual(server.collector);
  });

  test('accepts the e-mail address in any letter case', async () => {
    await postLogin(await startTestServer(), TEST_PASSWORD, ' Collector@City.example ').expect(200);
  });

  test.each([EMAIL, 'nobody@city.example'])(
    'returns the same 401 for a wrong password of %s',
    async (email) => {
      await postLogin(await startTestServer(), 'wrong password', email).expect(401, {
        error: { code: 'unauthorized', message: 'Wrong e-mail or password' },
      });
    },
  );

  test.each([
    [403, TEST_PASSWORD],
    [401, 'wrong password'],
  ])('returns %i to a disabled user who enters "%s"', async (expectedStatus, password) => {
    const server = await startTestServer();
    const { email } = server.addUser({ isDisabled: true });

    await postLogin(server, password, email).expect(expectedStatus);
  });
});

describe('a session', () => {
  test.each([
    [200, 30 * DAY_MS - 1000],
    [401, 30 * DAY_MS],
  ])('gets %i after %i ms', async (expectedStatus, elapsedMs) => {
    const server = await startTestServer();
    const client = await server.signIn('collector');

    server.advanceTime(elapsedMs);

    await client.get('/me').expect(expectedStatus);
  });

  test.each([
    ['HS256', 'another secret'],
    ['none', ''],
  ] as const)('is refused when its claims are signed again with %s', async (algorithm, secret) => {
    const server = await startTestServer();
    const { token } = await server.signIn('collector');

    const forgedToken = jwt.sign(jwt.decode(token) as object, secret, { algorithm });

    await createClient(server.url, forgedToken).get('/me').expect(401);
  });

  test('ends with its socket at sign-out', async () => {
    const server = await startTestServer();
    const client = await server.signIn('collector');
    const push = await connectPush(server, client.token);

    await client.post('/auth/logout').expect(204);

    await client.get('/me').expect(401);
    expect(await push.closeCode).toBe(4401);
  });

  test('continues when the user signs out on another phone', async () => {
    const server = await startTestServer();
    const client = await server.signIn('collector');
    const otherClient = await server.signIn('collector');

    await otherClient.post('/auth/logout');

    await client.get('/me').expect(200);
  });

  test.each([{ isDisabled: true }, { password: 'a new password' }])(
    'ends with its socket when a supervisor sets %o',
    async (changes) => {
      const server = await startTestServer();
      const client = await server.signIn('collector');
      const push = await connectPush(server, client.token);
      const supervisor = await server.signIn('supervisor');

      await supervisor.patch(`/users/${server.collector.id}`).send(changes).expect(200);

      await client.get('/me').expect(401);
      expect(await push.closeCode).toBe(4401);
    },
  );

  test('loses a role as soon as the user does', async () => {
    const server = await startTestServer();
    const user = server.addUser({ role: 'supervisor' });
    const client = await server.signIn(user);
    const supervisor = await server.signIn('supervisor');

    await supervisor.patch(`/users/${user.id}`).send({ role: 'collector' });

    await client.get('/users').expect(403);
  });
});

describe('a password change', () => {
  const change = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };

  test('replaces the password', async () => {
    const server = await startTestServer();
    const client = await server.signIn('collector');

    await client.post('/me/password').send(change).expect(204);

    await postLogin(server, TEST_PASSWORD).expect(401);
    await postLogin(server, 'a new password').expect(200);
  });

  test('ends only the other sessions', async () => {
    const server = await startTestServer();
    const client = await server.signIn('collector');
    const otherClient = await server.signIn('collector');
    const otherPush = await connectPush(server, otherClient.token);

    await client.post('/me/password').send(change);

    await client.get('/me').expect(200);
    await otherClient.get('/me').expect(401);
    expect(await otherPush.closeCode).toBe(4401);
  });

  test('returns 422 for a wrong current password', async () => {
    const client = await (await startTestServer()).signIn('collector');

    const { body } = await client
      .post('/me/password')
      .send({ ...change, currentPassword: 'wrong' })
      .expect(422);

    expect(body.error.details).toEqual({ field: 'currentPassword' });
  });

  test('is refused after 10 wrong current passwords', async () => {
    const client = await (await startTestServer()).signIn('collector');

    for (let index = 0; index < 10; index += 1)
      await client.post('/me/password').send({ ...change, currentPassword: 'wrong' });

    await client.post('/me/password').send(change).expect(429);
  });

  test('keeps the characters after byte 72 significant', async () => {
    const server = await startTestServer();
    const prefix = 'ñ'.repeat(40);
    const client = await server.signIn('collector');

    await client
      .post('/me/password')
      .send({ ...change, newPassword: `${prefix}a` })
      .expect(204);

    await postLogin(server, `${prefix}b`).expect(401);
  });
});

describe('the sign-in rate limit', () => {
  async function exhaustAttempts(server: TestServer, forwardedFor = '192.0.2.1') {
    for (let index = 0; index < 10; index += 1) {
      await postLogin(server, 'wrong password').set('X-Forwarded-For', forwardedFor).expect(401);
    }
  }

  test('refuses an account at one address after 10 failures', async () => {
    const server = await startTestServer();
    await exhaustAttempts(server);

    const response = await postLogin(server)
      .set('X-Forwarded-For', '192.0.2.1')
      .expect(429)
      .expect('Retry-After', /^\d+$/);

    expect(response.body.error.message).toBe('Too many failed attempts: the limit is 10 in 15 minutes');
  });

  test('admits a colleague at the same address', async () => {
    const server = await startTestServer();
    await exhaustAttempts(server);

    await postLogin(server, TEST_PASSWORD, server.supervisor.email)
      .set('X-Forwarded-For', '192.0.2.1')
      .expect(200);
  });

  test('admits the account from another address behind the proxy', async () => {
    const server = await startTestServer();
    await exhaustAttempts(server);

    await postLogin(server).set('X-Forwarded-For', '192.0.2.2').expect(200);
  });

  test('refuses an account at every address after 100 failures', async () => {
    const server = await startTestServer();
    for (let index = 1; index <= 10; index += 1) await exhaustAttempts(server, `192.0.2.${index}`);

    await postLogin(server).set('X-Forwarded-For', '192.0.2.11').expect(429);
  });

  test('admits two parallel correct attempts after 9 failures', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 9; index += 1) await postLogin(server, 'wrong password');

    const responses = await Promise.all([postLogin(server), postLogin(server)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  test('allows one address 1,000 failures', async () => {
    const server = await startTestServer();

    await server.anonymous.post('/auth/sso').send({}).expect('X-RateLimit-Limit', '1000');
  });

  test("ignores an address that the client put before the proxy's entry", async () => {
    const server = await startTestServer();
    await exhaustAttempts(server);

    await postLogin(server).set('X-Forwarded-For', '192.0.2.2, 192.0.2.1').expect(429);
  });

  test('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const server = await startTestServer({ config: { trustProxy: '198.51.100.1' } });
    await exhaustAttempts(server);

    await postLogin(server).set('X-Forwarded-For', '192.0.2.2').expect(429);
  });

  test.each([
    [0, TEST_PASSWORD],
    [20, 'wrong password'],
  ])('refuses %i of 30 parallel attempts with "%s"', async (expectedCount, password) => {
    const server = await startTestServer();

    const responses = await Promise.all(Array.from({ length: 30 }, () => postLogin(server, password)));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(expectedCount);
  });
});

test('the debug log holds no password, token or key', async () => {
  const lines: string[] = [];
  const server = await startTestServer({
    logger: createLogger('debug', { write: (line) => lines.push(line) }),
  });
  const client = await server.signIn('supervisor');
  const { key } = (await client.post('/api-keys').send({ name: 'Feed' })).body;

  await postLogin(server, 'mistyped secret');
  await server.anonymous.post('/auth/login').type('json').send(`{"password": ${TEST_PASSWORD}}`);
  await client.post('/me/password').send({ currentPassword: TEST_PASSWORD, newPassword: 'secret' });
  await createClient(server.url, key).get(`/containers?key=${key}`);
  await connectPush(server, client.token);

  const log = lines.join('');
  expect(log).toContain('/me/password');
  expect(['correct', 'secret', client.token, key].filter((secret) => log.includes(secret))).toEqual([]);
});
