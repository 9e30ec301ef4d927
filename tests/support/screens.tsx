import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { startApp, stopApp } from '@/lib/live/running-device';
import { signIn } from '@/lib/live/session';

import { phoneParts } from './screens-parts';
import { standInPlatform } from './stand-in-platform';
import { STAND_IN_CODE, STAND_IN_URL, type StandInServer } from './stand-in-server';

export { phoneParts, screen, waitFor };

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(phoneParts, { camera: 'granted', vibrations: 0 });
});

afterEach(async () => {
  await cleanupAsync();
  stopApp();
  jest.clearAllTimers();
});

/** Lets simulated time go by. */
export function pass(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

type Opening = {
  path?: string;
  /** Null opens the app signed out. */
  email?: string | null;
  phone?: ReturnType<typeof standInPlatform>;
};

/**
 * Pushes `server.office`'s seed, then opens the real router on the real store, signed in as the admin.
 * Passing the returned phone back in, with `email: null`, is a restart.
 */
export async function openApp(server: StandInServer, options: Opening = {}) {
  const { path = '/', email = server.admin.email } = options;
  const phone = options.phone ?? standInPlatform({ send: server.send, fixedServerUrl: STAND_IN_URL });
  await cleanupAsync();
  stopApp();
  await server.office.push();

  let open = false;
  void startApp(phone)
    .then(() => email && signIn(email, STAND_IN_CODE))
    .finally(() => (open = true));
  await waitFor(() => expect(open).toBe(true));
  await pass(500);

  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await pass(500);
  return phone;
}

/** Taps the last control with that name, once it is enabled. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
  await pass(400);
}

/** Types into the field with that label at a person's pace, replacing what it held. */
export async function type(label: string | RegExp, text: string, { submit = false } = {}) {
  const field = () => screen.getAllByLabelText(label).at(-1)!;
  await screen.findAllByLabelText(label);
  fireEvent.changeText(field(), text);
  await pass(300);
  if (submit) fireEvent(field(), 'submitEditing');
  await pass(100);
}

const caught = new WeakMap<object, string>();

/** A handheld scanner, with no field tapped first. Several codes arrive with no pause between them. */
export async function scan(...codes: string[]) {
  const catcher = await screen.findByTestId('key-catcher', { includeHiddenElements: true });
  for (const code of codes) {
    // The phone reports the input's whole text, which the catcher never clears.
    caught.set(catcher, (caught.get(catcher) ?? '') + code);
    fireEvent.changeText(catcher, caught.get(catcher));
    fireEvent(catcher, 'submitEditing');
  }
  for (let turn = 0; turn < codes.length; turn++) await pass(200);
}

/** The camera reports each of these codes in turn, a frame apart. */
export async function showCamera(...frames: string[]) {
  for (const data of frames) {
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { type: 'code128', data });
    await pass(100);
  }
}

export function expectSync(label: string) {
  return screen.findByRole('button', { name: `Sync status: ${label}` });
}
