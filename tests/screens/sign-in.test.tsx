import { expectSync, openApp, press, screen, showCamera, type } from '../support/screens';
import { standInPlatform } from '../support/stand-in-platform';
import { STAND_IN_CODE, STAND_IN_URL, StandInServer } from '../support/stand-in-server';

test('a new phone finds its server by the set-up code, signs in, and is still signed in after a restart', async () => {
  const server = new StandInServer();
  const phone = await openApp(server, { email: null, phone: standInPlatform({ send: server.send }) });

  await type('Server address', 'not an address', { submit: true });
  await screen.findByText(/not a server address/);
  await press('Scan set-up code');
  await showCamera(STAND_IN_URL);

  await type('Work e-mail', server.admin.email);
  await press('Send code');
  await type('Code', STAND_IN_CODE);
  await press('Sign in');
  await expectSync('Synced');

  await openApp(server, { email: null, phone });
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('acceptance check 2: an e-mail with no User record is not provisioned, and sees no data', async () => {
  const server = new StandInServer();
  server.office.product('BOLT-M8');
  await openApp(server, { email: null, path: '/stock' });

  await type('Work e-mail', 'stranger@example.com', { submit: true });

  expect(await screen.findByText('Account not provisioned – contact your administrator')).toBeOnTheScreen();
  expect(screen.queryByText(/BOLT-M8/, { includeHiddenElements: true })).toBeNull();
});

test('a user who is disabled while at work is returned to Sign-in and told why', async () => {
  const server = new StandInServer();
  await openApp(server, { path: '/put-away' });

  server.fail({ status: 403 });

  expect(await screen.findByText(/Your account is disabled/)).toBeOnTheScreen();
  await type('Work e-mail', server.admin.email, { submit: true });
  await type('Code', STAND_IN_CODE, { submit: true });
  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});
