import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ROLES } from '@keyrail/domain/constants';
import { PERMISSIONS } from '@keyrail/domain/permissions';
import sql from 'sql-template-tag';

import { addPhoto } from '../support/photos.js';
import { createVehicleBatch, finishTasks } from '../support/stock.js';
import { addMember, addPendingMember, createTeam } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const REFUSAL_SQL_STATES = { insufficientPrivilege: '42501', checkViolation: '23514' };

const server = await startTestServer();
const team = await createTeam(server);
const colleague = await addMember(server, team);
const pendingMember = await addPendingMember(server, team);
const [vehicle, archivedVehicle] = await createVehicleBatch(server, team, [
  { mileage: 500, keyNumber: '14' },
  { stage: 'archived' },
]);
await addPhoto(colleague, vehicle);
await finishTasks(colleague, vehicle);
after(server.stop);

/** True when `statement`, run as `user`, reaches at least one row. Its effect is rolled back. */
const isStatementAllowed = (user, statement) =>
  server.context.database.runAsUser(user.id, async (db) => {
    await db.query('SAVEPOINT attempt');
    try {
      return (await db.query(statement)).rowCount > 0;
    } catch (error) {
      if (Object.values(REFUSAL_SQL_STATES).includes(error.code)) return false;
      throw error;
    } finally {
      await db.query('ROLLBACK TO attempt');
    }
  });

const listAllowedRoles = async (statement) => {
  const allowedRoles = [];
  for (const role of ROLES) {
    if (await isStatementAllowed(team[role], statement)) allowedRoles.push(role);
  }
  return allowedRoles;
};

const buildVehicleUpdate = (assignments, { id } = vehicle) =>
  sql`UPDATE vehicles SET ${assignments} WHERE id = ${id}`;

const buildVehicleInsert = (signedOffAt) => sql`
  INSERT INTO vehicles
    (id, workspace_id, revision, vrm, created_by, created_at, updated_at, signed_off_at)
  VALUES
    (gen_random_uuid(), ${team.workspace.id}, 0, 'X1', get_caller_id(), now(), now(), ${signedOffAt})`;

const buildEventInsert = (type, actorId) => sql`
  INSERT INTO history_events
    (workspace_id, vehicle_id, command_id, actor_id, at, received_at, type, summary, search_text)
  VALUES
    (${team.workspace.id}, ${vehicle.id}, gen_random_uuid(), ${actorId}, now(), now(), ${type}, '', '')`;

/** For each permission that the database enforces, statements that need it. */
const GUARDED_STATEMENTS = {
  checkIn: [buildVehicleInsert(null)],
  importStock: [buildVehicleInsert(new Date())],
  editVehicle: [buildVehicleUpdate(sql`mileage = 600`), buildVehicleUpdate(sql`vrm = 'X2'`)],
  lowerMileage: [buildVehicleUpdate(sql`mileage = 400`), buildVehicleUpdate(sql`mileage = NULL`)],
  moveStage: [buildVehicleUpdate(sql`stage = 'sold'`), buildVehicleUpdate(sql`stage = 'archived'`)],
  restoreVehicle: [buildVehicleUpdate(sql`stage = 'ready'`, archivedVehicle)],
  assignKey: [buildVehicleUpdate(sql`key_holder_id = ${colleague.id}`)],
  assignTask: [sql`UPDATE tasks SET assignee = ${colleague.id} WHERE vehicle_id = ${vehicle.id}`],
  addComment: [buildEventInsert('comment', sql`get_caller_id()`)],
  decideSignoff: [
    buildVehicleUpdate(sql`stage = 'ready', signed_off_at = now()`),
    sql`UPDATE approvals SET state = 'approved' WHERE target_id = ${vehicle.id}`,
  ],
  removeAnyPhoto: [sql`UPDATE photos SET removed_at = now()`],
  viewApprovals: [sql`SELECT FROM approvals WHERE kind = 'membership'`],
  viewInactiveMembers: [sql`SELECT FROM memberships WHERE id = ${pendingMember.id}`],
  managePeople: [
    sql`UPDATE memberships SET role = 'admin' WHERE id = get_caller_id()`,
    sql`UPDATE memberships SET display_name = 'X' WHERE id = ${colleague.id}`,
    sql`UPDATE approvals SET state = 'approved' WHERE target_id = ${pendingMember.id}`,
    sql`SELECT FROM invite_codes`,
  ],
  manageWorkspace: [sql`UPDATE workspaces SET name = 'Renamed'`],
};

const FORBIDDEN_STATEMENTS = {
  'changes history': sql`UPDATE history_events SET summary = ''`,
  'deletes history': sql`DELETE FROM history_events`,
  'writes history as someone else': buildEventInsert('edited', colleague.id),
  'deletes a car': sql`DELETE FROM vehicles`,
  'changes an arrival time': buildVehicleUpdate(sql`created_at = '2020-01-01'`),
  'makes a car ready without a sign-off': buildVehicleUpdate(sql`stage = 'ready'`),
  'edits an archived car': buildVehicleUpdate(sql`colour = 'Red'`, archivedVehicle),
  'changes a decision': sql`UPDATE approvals SET state = 'rejected' WHERE state = 'approved'`,
  'deletes the file of a current photo': sql`DELETE FROM media_files`,
  'lowers the change counter': sql`UPDATE workspaces SET revision = 0`,
};

test('the permissions table holds the domain’s roles for each guarded permission', async () => {
  const { rows } = await server.query('SELECT name, roles::text[] FROM permissions');
  const storedEntries = rows.map(({ name, roles }) => [name, roles]);
  const expectedEntries = Object.keys(GUARDED_STATEMENTS).map((name) => [
    name,
    PERMISSIONS[name].roles,
  ]);
  assert.deepEqual(new Map(storedEntries), new Map(expectedEntries));
});

for (const [permission, statements] of Object.entries(GUARDED_STATEMENTS)) {
  test(`direct SQL that needs ${permission} works for exactly the domain’s roles`, async () => {
    for (const statement of statements) {
      assert.deepEqual(await listAllowedRoles(statement), PERMISSIONS[permission].roles);
    }
  });
}

for (const [description, statement] of Object.entries(FORBIDDEN_STATEMENTS)) {
  test(`no role ${description} by direct SQL`, async () => {
    assert.deepEqual(await listAllowedRoles(statement), []);
  });
}

test('every role changes a key number by direct SQL', async () => {
  assert.deepEqual(await listAllowedRoles(buildVehicleUpdate(sql`key_number = '15'`)), ROLES);
});

test('acceptance check 10: the API and PostgreSQL both refuse a mileage edit by prep staff', async () => {
  await team.prep.patch(`/vehicles/${vehicle.id}`, { mileage: 600 }).expect(403);
  await assert.rejects(server.queryAs(team.prep, buildVehicleUpdate(sql`mileage = 600`)), {
    code: REFUSAL_SQL_STATES.insufficientPrivilege,
  });
});
