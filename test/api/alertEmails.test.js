import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@keyrail/domain/time';

import { listTopicNotifications, markRead, setAlertPreferences } from '../support/notifications.js';
import { checkIn, finishTasks, updateTask, updateVehicle } from '../support/stock.js';
import { addPendingMember, createTeam, decideApproval, updateMember } from '../support/team.js';
import { createTestClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const START_TIME = '2027-01-08T09:00:00.000Z';

const server = await startTestServer({ services: { clock: createTestClock(START_TIME) } });
const { runJobsAfter } = server;
after(server.stop);

const listSubjects = (user) => server.inbox.listMessages(user.email).map(({ subject }) => subject);

const createTeamWithVehicle = async (fields = { keyNumber: '14' }) => {
  const team = await createTeam(server);
  return { ...team, vehicle: await checkIn(team.sales, { vrm: 'AB12CDE', ...fields }) };
};

const assignToPrep = ({ sales, prep, vehicle }, taskType) =>
  updateTask(sales, vehicle, taskType, { assignee: prep.id });

const createTeamWithAssignment = async () => {
  const team = await createTeamWithVehicle();
  await assignToPrep(team, 'valet');
  return team;
};

const ASSIGNMENT_SUBJECT = 'Valet assigned to you: AB12CDE';

test('an unread assignment is e-mailed after 10 minutes, once', async () => {
  const { prep } = await createTeamWithAssignment();

  await runJobsAfter(9 * MINUTE_MS);
  assert.deepEqual(listSubjects(prep), []);
  await runJobsAfter(MINUTE_MS);
  assert.deepEqual(listSubjects(prep), [ASSIGNMENT_SUBJECT]);
  await runJobsAfter(2 * HOUR_MS);
  assert.deepEqual(listSubjects(prep), [ASSIGNMENT_SUBJECT]);
});

test('the e-mail links to the car and to Settings, and omits the arrival', async () => {
  const { prep, vehicle } = await createTeamWithAssignment();
  await runJobsAfter(10 * MINUTE_MS);

  const [{ text }] = server.inbox.listMessages(prep.email);

  assert.deepEqual(text.trim().split('\n\n'), [
    'You have 1 unread alert at North Motors.',
    `${ASSIGNMENT_SUBJECT}\nAssigned by Sam Sales\nhttp://127.0.0.1/stock/${vehicle.id}`,
    'Keyrail sends at most one of these emails an hour. To turn them off:\nhttp://127.0.0.1/settings',
  ]);
});

test('later alerts wait an hour, and share one e-mail', async () => {
  const team = await createTeamWithAssignment();
  await runJobsAfter(10 * MINUTE_MS);
  await assignToPrep(team, 'mpc');
  await assignToPrep(team, 'photos');

  await runJobsAfter(59 * MINUTE_MS);
  assert.deepEqual(listSubjects(team.prep), [ASSIGNMENT_SUBJECT]);
  await runJobsAfter(MINUTE_MS);
  assert.deepEqual(listSubjects(team.prep), [
    ASSIGNMENT_SUBJECT,
    '2 unread alerts at North Motors',
  ]);
});

const CANCELLING_ACTIONS = {
  'the alert was read': async ({ prep }) =>
    markRead(prep, await listTopicNotifications(prep, 'task_assigned')),
  'the task is finished': ({ prep, vehicle }) => finishTasks(prep, vehicle, ['valet']),
  'the task was reassigned': ({ sales, vehicle }) =>
    updateTask(sales, vehicle, 'valet', { assignee: sales.id }),
  'the car was archived': ({ sales, vehicle }) =>
    updateVehicle(sales, vehicle, { stage: 'archived' }),
  'the topic was turned off': ({ prep }) => setAlertPreferences(prep, { topics: [] }),
  'e-mail was turned off': ({ prep }) => setAlertPreferences(prep, { isEmailEnabled: false }),
};

for (const [condition, cancelEmail] of Object.entries(CANCELLING_ACTIONS)) {
  test(`an assignment is not e-mailed when ${condition}`, async () => {
    const team = await createTeamWithAssignment();
    await cancelEmail(team);
    await runJobsAfter(10 * MINUTE_MS);
    assert.deepEqual(listSubjects(team.prep), []);
  });
}

test('a waiting sign-off is e-mailed to those who can decide it', async () => {
  const { manager, sales, prep, vehicle } = await createTeamWithVehicle();
  await finishTasks(prep, vehicle);
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual([manager, sales].map(listSubjects), [['Sign-off waiting: AB12CDE'], []]);
});

test('a rejected sign-off is e-mailed to whoever asked, and to no approver', async () => {
  const { admin, manager, prep, vehicle } = await createTeamWithVehicle();
  await finishTasks(prep, vehicle);
  await decideApproval(manager, vehicle.id, { state: 'rejected', reason: 'Glass is smeared' });
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual([prep, admin].map(listSubjects), [['Sign-off rejected: AB12CDE'], []]);
});

test('a waiting join request is e-mailed to the admin', async () => {
  const team = await createTeam(server);
  await addPendingMember(server, team);
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual(listSubjects(team.admin), ['New request to join']);
});

test('a key reminder is e-mailed to active members only', async () => {
  const { admin, sales, prep } = await createTeamWithVehicle({ keyNumber: null });
  await runJobsAfter(2 * HOUR_MS);
  await updateMember(admin, prep, { state: 'suspended' });
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual([sales, prep].map(listSubjects), [['No key number: AB12CDE'], []]);
});

test('a key reminder is not e-mailed once the key is set', async () => {
  const { sales, vehicle } = await createTeamWithVehicle({ keyNumber: null });
  await runJobsAfter(2 * HOUR_MS);
  await updateVehicle(sales, vehicle, { keyNumber: '14' });
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual(listSubjects(sales), []);
});

test('SMTP being down delays the e-mail and loses nothing', async () => {
  const { prep } = await createTeamWithAssignment();
  await server.inbox.stop();
  await runJobsAfter(10 * MINUTE_MS);
  assert.deepEqual(listSubjects(prep), []);

  await server.inbox.start();
  await runJobsAfter(MINUTE_MS);

  assert.deepEqual(listSubjects(prep), [ASSIGNMENT_SUBJECT]);
});

test('two servers send one e-mail', async (context) => {
  const peer = await server.startPeer();
  context.after(peer.stop);
  const { prep } = await createTeamWithAssignment();

  await Promise.all([runJobsAfter(10 * MINUTE_MS), peer.runJobs()]);

  assert.deepEqual(listSubjects(prep), [ASSIGNMENT_SUBJECT]);
});
