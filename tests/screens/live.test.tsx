import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { z } from 'zod';

import { useRemembered } from '@/lib/live/device-memory';
import { useFetched, useOlder } from '@/lib/live/older-records';
import { perform, useRecords } from '@/lib/live/records';
import { queryClient } from '@/lib/live/server-calls';
import { startApp, stopApp } from '@/lib/live/running-device';
import { signIn, signOut } from '@/lib/live/session';
import { useSyncStatus } from '@/lib/live/sync-status';
import { SIZES } from '@/lib/store/platform';
import { putAway } from '@/lib/warehouse/actions/storing';

import { pass } from '../support/screens';
import { STAND_IN_CODE, STAND_IN_URL, StandInServer } from '../support/stand-in-server';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

beforeEach(() => AsyncStorage.clear());

/** The app on the phone's own modules: AsyncStorage, the secure store and NetInfo. */
async function signedIn(sizes = SIZES) {
  const server = new StandInServer();
  const { office } = server;
  const [bolt, bin, spare] = [office.product('BOLT-M8'), office.bin('A-01'), office.bin('B-01')];
  const [pack, shipped] = office.stock(bolt, bin, 20, 10);
  const order = office.salesOrder('SO-1', [[bolt, 10]]);
  office.pick(order, shipped);
  office.dispatch(order);
  office.stock(bolt, bin, 2, 1);
  await office.push();
  const restart = async () => {
    await act(async () => stopApp());
    await act(() => startApp({ send: server.send, fixedServerUrl: STAND_IN_URL, sizes }));
    await pass(100);
  };
  await restart();
  await signIn(server.admin.email, STAND_IN_CODE);
  await pass(100);
  return { server, pack, shipped, order, spare, restart };
}

const binOf = (id: string) => (records) => records.get('packs', id)?.binId;

test('a scan made offline outlives a restart in AsyncStorage, and goes when NetInfo finds our server again', async () => {
  const { server, pack, spare, restart } = await signedIn();
  server.setReachable(false);
  await perform(putAway(pack, spare));
  await restart();
  const { result } = renderHook(() => [useRecords(binOf(pack.id), []), useSyncStatus().label]);
  expect(result.current).toEqual([spare.id, 'Pending 1']);
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${STAND_IN_URL}/health`, useNativeReachability: false }),
  );

  const [hear] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => hear({ isConnected: false }));
  await pass(120_000);
  server.setReachable(true);
  act(() => hear({ isConnected: true, isInternetReachable: true }));
  await pass(100);
  expect([result.current[1], server.records.get('packs', pack.id).binId]).toEqual(['Synced', spare.id]);
});

test('a screen that is out of sight does no work for a scan, and catches up when it comes back', async () => {
  const { pack, spare } = await signedIn();
  const navigation = { isFocused: () => false, addListener: jest.fn() };
  const select = jest.fn(binOf(pack.id));
  const wrapper = ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>;
  const { result } = renderHook(() => useRecords(select, []), { wrapper });
  await act(() => perform(putAway(pack, spare)));
  await pass(100);
  expect(select).toHaveBeenCalledTimes(1);

  act(() => navigation.addListener.mock.lastCall[1]());
  expect(result.current).toBe(spare.id);
});

test('work in progress and settings outlive a restart, and only settings outlive signing out', async () => {
  const { restart } = await signedIn();
  const { result } = renderHook(
    () => [useRemembered('work/scans', z.array(z.string()), []), useRemembered('size', z.number(), 1)] as const,
  );
  const values = () => result.current.map(([value]) => value);
  act(() => {
    for (const code of ['A', 'B']) result.current[0][1]((codes) => [...codes, code]);
    result.current[1][1](2);
  });
  await pass(10);
  await restart();
  expect(values()).toEqual([['A', 'B'], 2]);

  await act(() => signOut());
  expect(values()).toEqual([[], 2]);
});

test('dropped records are fetched from the server, and a list says when it could not ask', async () => {
  const { server, shipped, order } = await signedIn({ ...SIZES, movements: 1 });
  server.routes.set(`GET /archive/packs/${shipped.barcode}`, () => ({
    packs: [server.records.get('packs', shipped.id)],
  }));
  server.routes.set('GET /archive/salesOrders', () => ({ rows: [order], next: null }));
  server.setReachable(false);
  await pass(100);
  const { result } = renderHook(
    () => ({
      fetched: useFetched('packs', shipped.barcode),
      status: useRecords((records) => records.get('packs', shipped.id)?.status, []),
      older: useOlder('salesOrders', {}),
    }),
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  await pass(100);
  expect(result.current).toMatchObject({
    fetched: { offline: true },
    status: undefined,
    older: { offline: true, rows: [] },
  });

  server.setReachable(true);
  await pass(5000);
  await pass(100);
  expect(result.current).toMatchObject({
    fetched: { offline: false },
    status: 'dispatched',
    older: { offline: false, rows: [order] },
  });
});

test('a scan redraws what shows its pack, and leaves the rest alone', async () => {
  const { pack, spare } = await signedIn();
  const products = jest.fn(() => useRecords((records) => records.all('products'), []));
  renderHook(products);
  const { result } = renderHook(() => useRecords(binOf(pack.id), []));
  products.mockClear();

  await act(() => perform(putAway(pack, spare)));
  await pass(100);
  expect(result.current).toBe(spare.id);
  expect(products).not.toHaveBeenCalled();
});

test('the server is searched once the typing pauses, and not at each key', async () => {
  const { server, restart } = await signedIn({ ...SIZES, movements: 2 });
  await pass(2000);
  await restart();
  const { result, rerender } = renderHook((q: string) => useOlder('salesOrders', { q }), {
    initialProps: '',
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await pass(100);
  const searches = () => server.log.filter(({ path }) => path.startsWith('/archive/salesOrders')).length;
  const before = searches();

  for (const typed of ['S', 'SO', 'SO-', 'SO-1']) {
    rerender(typed);
    await pass(100);
  }
  expect(result.current.loading).toBe(true);
  await pass(500);
  await pass(100);
  expect(searches()).toBe(before + 1);
  expect(result.current.loading).toBe(false);
});
