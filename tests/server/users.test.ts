import { describe, expect, it } from 'vitest';
import { DATABASES, openSite, serverOn } from '@/tests/support/server-site';

describe.each(DATABASES)('managing users, on %s', (kind) => {
  it('creates, edits and lists users, and devices see it', async () => {
    const { admin } = await openSite(kind);
    const made = await admin.call('POST', '/users', { email: 'Picker1@example.com', displayName: "Picker '1' 倉庫" });
    expect(made).toMatchObject({ status: 201, body: { email: 'picker1@example.com', role: 'staff', active: true } });
    const edited = (await admin.call('PATCH', `/users/${made.body.id}`, { role: 'admin' })).body;
    expect(edited).toMatchObject({ displayName: "Picker '1' 倉庫", role: 'admin' });
    expect(await admin.get('/users')).toEqual([admin.user, edited]);
    expect((await admin.records()).get('users', edited.id)).toEqual(edited);
  });

  it('takes a user back whole, and keeps the id and the time that it gave them', async () => {
    const { admin } = await openSite(kind);
    const made = (await admin.call('POST', '/users', { ...admin.user, email: 'admin2@example.com' })).body;
    const changes = { id: admin.user.id, createdAt: '2001-01-01T00:00:00.000Z', displayName: 'Renamed' };
    const edited = await admin.call('PATCH', `/users/${made.id}`, { ...made, ...changes });
    expect(edited.body).toMatchObject({ id: made.id, createdAt: made.createdAt, displayName: 'Renamed' });
    expect(await admin.get('/users')).toEqual([admin.user, edited.body]);
  });

  it('refuses a second use of an address, and leaves nothing in Needs attention', async () => {
    const { admin } = await openSite(kind);
    const before = await admin.cursor();
    const answer = await admin.call('POST', '/users', { email: 'ADMIN@example.com', displayName: 'Again' });
    expect(answer).toMatchObject({ status: 409, body: { error: 'duplicate', field: 'email' } });
    expect(await admin.cursor()).toBe(before);
  });

  it('always keeps one active admin, even when two disable each other at once', async () => {
    const { admin, hire } = await openSite(kind);
    for (const change of [{ active: false }, { role: 'staff' }]) {
      expect((await admin.call('PATCH', `/users/${admin.user.id}`, change)).status).toBe(409);
    }
    const other = await hire('admin2@example.com', 'admin');
    const answers = await Promise.all([
      admin.call('PATCH', `/users/${other.user.id}`, { active: false }),
      other.call('PATCH', `/users/${admin.user.id}`, { active: false }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it('issues no code for a disabled user', async () => {
    const { admin, office, send } = await openSite(kind);
    const { id } = office.user('picker1@example.com', { active: false });
    await send();
    expect(await admin.call('POST', `/users/${id}/code`)).toMatchObject({ status: 409 });
  });

  it('makes an admin from ADMIN_EMAIL only at the first start', async () => {
    const { server, database } = await openSite(kind);
    await server.stop();
    const again = await serverOn(database, { env: { ADMIN_EMAIL: 'other@example.com' } });
    expect((await again.call('POST', '/auth/request', { body: { email: 'other@example.com' } })).status).toBe(403);
  });
});
