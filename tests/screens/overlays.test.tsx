import { Modal, Platform } from 'react-native';

import { openApp, press, screen } from '../support/screens';
import { StandInServer } from '../support/stand-in-server';

// Of two Modals that close together, iOS leaves the outer one behind, where it takes every touch.
test('signing out closes the menu and its question together, and on iOS neither is a Modal', async () => {
  await openApp(new StandInServer());
  await press('Menu');
  await press('Sign out');
  await screen.findByText('Sign out?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
  await press('Sign out');
  await screen.findByLabelText('Work e-mail');
  expect(screen.queryByLabelText('Menu')).toBeNull();
});
