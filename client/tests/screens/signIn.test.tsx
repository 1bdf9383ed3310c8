import { screen } from '@testing-library/react-native';
import { createPhone, renderApp } from '../support/renderApp';
import { createOrganization, type TestOrganization } from '../support/serverOrganization';
import { enterText, pressButton } from '../support/userActions';

let organization: TestOrganization;

beforeEach(async () => {
  organization = await createOrganization();
});

async function submitCredentials(email: string, password: string) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

describe('Sign-in', () => {
  test('acceptance check 1: a wrong password shows an error and stays on Sign-in', async () => {
    await renderApp(organization, { user: null });

    await submitCredentials(organization.collector.email, 'not the password');

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  test('opens Due after a correct password', async () => {
    await renderApp(organization, { user: null });

    await submitCredentials(organization.collector.email, organization.password);

    expect(await screen.findByRole('heading', { name: 'Due' })).toBeOnTheScreen();
  });

  test('says that a disabled account is disabled', async () => {
    const { email } = await organization.addUser({ isDisabled: true });
    await renderApp(organization, { user: null });

    await submitCredentials(email, organization.password);

    expect(await screen.findByText('Your account is disabled')).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    const { phone } = await renderApp(organization, { user: null });
    phone.network.setCondition('offline');

    await submitCredentials(organization.collector.email, organization.password);

    expect(await screen.findByText('Sign-in needs a connection.')).toBeOnTheScreen();
  });

  test('requires only the e-mail for single sign-on', async () => {
    await renderApp(organization, { user: null });

    await pressButton('Use single sign-on');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your work e-mail.');
  });

  test('says when the e-mail domain has no single sign-on', async () => {
    await renderApp(organization, { user: null });

    await enterText('E-mail', organization.collector.email);
    await pressButton('Use single sign-on');

    expect(await screen.findByText(/^Single sign-on is not set up/)).toBeOnTheScreen();
  });

  test('returns silently when the session ends', async () => {
    const { userServices } = await renderApp(organization);
    const { client } = await organization.signIn(organization.supervisor);

    await client.patch(`/users/${organization.collector.id}`, { password: 'a different password' });
    await userServices.containers.syncContainers();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is in Spanish on a Spanish phone', async () => {
    const phone = createPhone(organization);
    phone.locale.languageCode = 'es-MX';

    await renderApp(organization, { user: null, phone });

    expect(screen.getByRole('button', { name: 'Iniciar sesión' })).toBeOnTheScreen();
  });
});
