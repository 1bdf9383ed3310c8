import { generateKeyPairSync, hash } from 'node:crypto';
import jwt from 'jsonwebtoken';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { startSsoIssuer } from '../../dev/src/ssoIssuer';
import { configureSso } from '../src/services/ssoService';
import { createClient, startTestServer, TEST_START_TIME, type TestServer } from './support/testServer';

const REDIRECT_URI = 'org.fillway.app://sso';
const NONCE = 'nonce-1';
const NOW_SECONDS = Date.parse(TEST_START_TIME) / 1000;

const { issuer, clientId, signingKey, close } = await startSsoIssuer({ redirectUris: [REDIRECT_URI] });
afterAll(close);

const CLAIMS = {
  iss: issuer,
  aud: clientId,
  email: 'collector@city.example',
  nonce: NONCE,
  exp: NOW_SECONDS + 60,
};

async function startSsoServer() {
  const server = await startTestServer();
  configureSso(server.context, { orgId: server.orgId, issuer, clientId }, ['city.example']);
  return server;
}

function signIdToken(claims: object = {}) {
  return jwt.sign(JSON.stringify({ ...CLAIMS, ...claims }), signingKey, { algorithm: 'RS256' });
}

function postIdToken(server: TestServer, idToken: string) {
  return server.anonymous.post('/auth/sso').send({ idToken, nonce: NONCE });
}

/** The requests of the phone's browser and of expo-auth-session. */
async function runAuthorizationCodeFlow(config: { issuer: string; clientId: string }, email: string) {
  const browser = supertest.agent(config.issuer);
  const codeVerifier = 'v'.repeat(43);
  const client = { client_id: config.clientId, redirect_uri: REDIRECT_URI };
  const authorization = await browser.get('/auth').query({
    ...client,
    response_type: 'code',
    scope: 'openid email',
    nonce: NONCE,
    code_challenge: hash('sha256', codeVerifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  const interaction = await browser.post(authorization.headers.location).type('form').send({ email });
  const redirect = await browser.get(new URL(interaction.headers.location).pathname);
  const code = new URL(redirect.headers.location).searchParams.get('code');
  const exchange = await browser
    .post('/token')
    .type('form')
    .send({ ...client, grant_type: 'authorization_code', code, code_verifier: codeVerifier });
  return exchange.body.id_token;
}

test('signs in through a full authorisation-code flow with PKCE', async () => {
  const server = await startSsoServer();
  server.setTime(new Date().toISOString());
  const { email } = server.collector;

  const { body: config } = await server.anonymous.get('/auth/sso-config').query({ email });
  const { body } = await postIdToken(server, await runAuthorizationCodeFlow(config, email));

  await createClient(server.url, body.token).get('/me').expect(200, server.collector);
});

test('returns 404 for the configuration of a domain without an issuer', async () => {
  const server = await startSsoServer();

  await server.anonymous.get('/auth/sso-config?email=ana@town.example').expect(404);
});

test.each([
  ['a wrong issuer', { iss: `${issuer}/other` }, 'issuer invalid'],
  ['a wrong audience', { aud: 'other-app' }, 'audience invalid'],
  ['a wrong nonce', { nonce: 'nonce-2' }, 'nonce invalid'],
  ['no nonce', { nonce: undefined }, 'nonce invalid'],
  ['a past expiry', { exp: NOW_SECONDS }, 'expired'],
  ['no expiry', { exp: undefined }, 'with an expiry'],
  ['an unverified address', { email_verified: false }, 'verified email'],
  ['an unknown user', { email: 'nobody@city.example' }, 'has no user'],
  ['a domain without an issuer', { email: 'ana@town.example' }, 'not configured'],
])('refuses a token with %s', async (_title, claims, expectedMessage) => {
  const { body } = await postIdToken(await startSsoServer(), signIdToken(claims)).expect(401);

  expect(body.error.message).toContain(expectedMessage);
});

test.each([
  ['RS256', generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey],
  ['HS256', 'a shared secret'],
  ['none', ''],
] as const)("refuses a token signed with %s and without the issuer's key", async (algorithm, key) => {
  await postIdToken(await startSsoServer(), jwt.sign(CLAIMS, key, { algorithm })).expect(401);
});

test('refuses a token that was already used', async () => {
  const server = await startSsoServer();
  await postIdToken(server, signIdToken()).expect(200);

  await postIdToken(server, signIdToken()).expect(401);
});

test('refuses a user of an organisation that does not own the issuer', async () => {
  const server = await startSsoServer();
  const { email } = server.addOrganization().addUser({ email: 'contractor@city.example' });

  await postIdToken(server, signIdToken({ email })).expect(401);
});

test('returns 403 for a disabled user', async () => {
  const server = await startSsoServer();
  const { email } = server.addUser({ isDisabled: true });

  await postIdToken(server, signIdToken({ email })).expect(403);
});

test('returns 503 when the issuer serves no discovery document', async () => {
  const server = await startTestServer();
  configureSso(server.context, { orgId: server.orgId, issuer: server.url, clientId }, ['city.example']);

  await postIdToken(server, signIdToken()).expect(503);
});

test("refuses to configure another organisation's domain", async () => {
  const server = await startSsoServer();
  const { orgId } = server.addOrganization();

  expect(() => configureSso(server.context, { orgId, issuer, clientId }, ['city.example'])).toThrow(
    'emailDomain city.example belongs to another organisation',
  );
});
