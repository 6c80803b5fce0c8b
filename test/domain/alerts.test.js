import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listCommandAlerts } from '@keyrail/domain/alerts/changeAlerts';
import { listDueReminders } from '@keyrail/domain/alerts/reminders';
import { formatAlertBody } from '@keyrail/domain/alerts/messages';

import {
  ACTORS,
  buildPreparedVehicle,
  buildReadyVehicle,
  buildTime,
  buildVehicle,
  decideFirstApproval,
  moveToStage,
  runCommand,
} from '../support/vehicleCommands.js';

const MEMBERS = Object.values(ACTORS);

const getRole = (memberId) => MEMBERS.find(({ id }) => id === memberId).role;

/** `[title, body, recipient roles]` for each alert that has a recipient. */
const summarizeAlerts = (alerts) =>
  alerts
    .filter(({ recipientIds }) => recipientIds.length > 0)
    .map((alert) => [alert.title, formatAlertBody(alert, 'Sam'), alert.recipientIds.map(getRole)]);

const listOutcomeAlerts = (outcome) => summarizeAlerts(listCommandAlerts(outcome, MEMBERS));

const listAlerts = (...command) => listOutcomeAlerts(runCommand(...command));

const listReminders = (vehicle) => listDueReminders(vehicle, MEMBERS, buildTime('13:00'));

test('an arrival alerts everyone but the person who checked it in', () => {
  const fields = { vrm: 'AB12 CDE', make: 'FORD', model: 'FOCUS', mileage: 1 };
  assert.deepEqual(listAlerts(null, 'checkIn', fields), [
    ['New arrival: AB12CDE Ford', 'Checked in by Sam', ['admin', 'manager', 'prep']],
  ]);
});

test('a new car with no make is named by its last six and model', () => {
  const fields = { lastSix: 'K47291', isNew: true, model: 'Sportage', mileage: 12 };
  const [[title]] = listAlerts(null, 'checkIn', fields);
  assert.equal(title, 'New arrival: K47291 Sportage');
});

test('an assignment alerts its assignee', () => {
  const fields = { taskType: 'valet', assignee: ACTORS.prep.id };
  assert.deepEqual(listAlerts(buildVehicle(), 'updateTask', fields), [
    ['Valet assigned to you: AB12CDE', 'Assigned by Sam', ['prep']],
  ]);
});

test('taking a task alerts nobody', () => {
  const fields = { taskType: 'valet', assignee: ACTORS.prep.id };
  assert.deepEqual(listAlerts(buildVehicle(), 'updateTask', fields, { role: 'prep' }), []);
});

test('an assignment that a later one has overtaken alerts nobody', () => {
  const assignTo = (role) => ({ taskType: 'valet', assignee: ACTORS[role].id });
  const { vehicle } = runCommand(buildVehicle(), 'updateTask', assignTo('manager'));
  const earlier = { madeAt: buildTime('09:00') };
  assert.deepEqual(listAlerts(vehicle, 'updateTask', assignTo('prep'), earlier), []);
});

test('a comment alerts each mentioned colleague once', () => {
  const mentions = [ACTORS.prep.id, ACTORS.prep.id, ACTORS.sales.id];
  assert.deepEqual(listAlerts(buildVehicle(), 'addComment', { text: 'By 3?', mentions }), [
    ['You were mentioned: AB12CDE', 'From Sam: By 3?', ['prep']],
  ]);
});

test('a task note alerts the people that it mentions', () => {
  const fields = { taskType: 'mpc', note: 'Needs a tyre', mentions: [ACTORS.manager.id] };
  assert.deepEqual(listAlerts(buildVehicle(), 'updateTask', fields, { role: 'prep' }), [
    ['You were mentioned: AB12CDE', 'From Sam: Needs a tyre', ['manager']],
  ]);
});

test('a long comment is truncated between characters', () => {
  const fields = { text: `a${'🚗'.repeat(300)}`, mentions: [ACTORS.prep.id] };
  const [[, body]] = listAlerts(buildVehicle(), 'addComment', fields);
  assert.equal(body, `From Sam: a${'🚗'.repeat(199)}…`);
});

test('a mileage correction alerts those who can decide it', () => {
  assert.deepEqual(listAlerts(buildVehicle(), 'editVehicle', { mileage: 4231 }), [
    [
      'Mileage correction waiting: AB12CDE',
      'Requested by Sam: 42,310 mi to 4,231 mi',
      ['admin', 'manager'],
    ],
  ]);
});

test('a rejection gives its reason to whoever asked', () => {
  const decision = { state: 'rejected', reason: 'Glass is smeared' };
  assert.deepEqual(listOutcomeAlerts(decideFirstApproval(buildPreparedVehicle(), decision)), [
    ['Sign-off rejected: AB12CDE', 'Rejected by Sam: Glass is smeared', ['prep']],
  ]);
});

test('a withdrawn sign-off alerts nobody', () => {
  const fields = { taskType: 'valet', status: 'todo' };
  assert.deepEqual(listAlerts(buildPreparedVehicle(), 'updateTask', fields), []);
});

test('the key reminder goes to everyone, whoever checked the car in included', () => {
  assert.deepEqual(summarizeAlerts(listReminders(buildVehicle())), [
    ['No key number: AB12CDE', 'Checked in 5 hours ago', ['admin', 'manager', 'sales', 'prep']],
  ]);
});

test('a ready or sold car with no key causes no reminder', () => {
  const vehicles = [buildReadyVehicle(), moveToStage(buildVehicle(), 'sold')];
  assert.deepEqual(vehicles.flatMap(listReminders), []);
});

test('a key number removed after the two hours causes no reminder', () => {
  const { vehicle } = runCommand(buildVehicle({ keyNumber: '14' }), 'setKey', { keyNumber: null });
  assert.deepEqual(listReminders(vehicle), []);
});
