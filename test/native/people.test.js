import { createAlreadyDecidedError } from '@keyrail/domain/commands/approval';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import ApprovalsScreen from '../../app/src/screens/approvals/ApprovalsScreen.js';
import DealershipScreen from '../../app/src/screens/dealership/DealershipScreen.js';
import TeamScreen from '../../app/src/screens/team/TeamScreen.js';
import {
  ACTORS,
  buildPreparedVehicle,
  buildTime,
  buildVehicle,
  runCommands,
} from '../support/vehicleCommands.js';
import { fillFields, pressButton, pressRadio } from './support/controls.js';
import { buildMember, WORKSPACE } from './support/fakeApi.js';
import { renderApp, renderScreen } from './support/renderApp.js';

const NO_MEMBERSHIP = { membership: null, workspace: null };
const JOINER = buildMember('sales', { id: 'joiner', displayName: 'Jo Joiner', state: 'pending' });
const JOIN_REQUEST = {
  id: 'join-request',
  kind: 'membership',
  state: 'pending',
  targetId: JOINER.id,
  requestedBy: JOINER.id,
  createdAt: buildTime('09:00'),
};

const createHandler = () => jest.fn(() => ({}));

const getSentData = (handler) => handler.mock.calls[0][0].data;

describe('before the stock board', () => {
  test.each([
    ['Set up your dealership', { ...NO_MEMBERSHIP, canCreateWorkspace: true }],
    ['Join your dealership', { ...NO_MEMBERSHIP, canJoinWorkspace: true }],
    ['Welcome to Keyrail', { ...NO_MEMBERSHIP, canCreateWorkspace: true, canJoinWorkspace: true }],
    ['Awaiting approval', { membership: JOINER }],
    ['Request rejected', { membership: { ...JOINER, state: 'rejected' } }],
    ['Access suspended', { membership: { ...JOINER, state: 'suspended' } }],
  ])('"%s" can be left by signing out', async (heading, profile) => {
    await renderApp({ profile });
    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
  });

  test('set-up shows each error beside its field', async () => {
    await renderApp({ profile: { ...NO_MEMBERSHIP, canCreateWorkspace: true } });

    await fillFields({ 'Dealership name': 'N' });
    await pressButton('Create dealership');

    expect(screen.getByText('The dealership name needs at least 2 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  test('a join request that cannot be sent keeps what was typed', async () => {
    await renderApp({ profile: { ...NO_MEMBERSHIP, canJoinWorkspace: true } });

    await fillFields({ 'Invite code': 'abcd 2345', 'Your name': 'Jo' });
    await pressButton('Ask to join');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('abcd 2345');
  });
});

describe('Team', () => {
  test('a count tile filters the members', async () => {
    await renderScreen(TeamScreen);

    await pressButton(/Managers/);

    expect(screen.getByText('Manager One')).toBeOnTheScreen();
    expect(screen.queryByText('Sales One')).toBeNull();
  });

  test('saving a member sends the chosen role and trades', async () => {
    const updateMember = createHandler();
    const handlers = { [`PATCH /members/${ACTORS.sales.id}`]: updateMember };
    await renderScreen(TeamScreen, { handlers });

    await pressButton(/Sales One/);
    await pressRadio('Prep');
    await pressButton('Valet');
    await pressButton('Save');

    expect(getSentData(updateMember)).toEqual({ role: 'prep', trades: ['valet'] });
  });

  test('the last admin can be neither demoted nor suspended', async () => {
    await renderScreen(TeamScreen);

    await pressButton(/Admin One/);

    expect(screen.getByText(/needs at least one admin/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Sales' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Suspend' })).toBeDisabled();
  });

  test('suspending warns about the keys that the member holds', async () => {
    const vehicle = runCommands(buildVehicle({ keyNumber: '14' }), [
      ['setKeyHolder', { holderId: ACTORS.prep.id }, { role: 'prep' }],
    ]);
    await renderScreen(TeamScreen, { vehicles: [vehicle] });

    await pressButton(/Prep One/);
    await pressButton('Suspend');

    expect(screen.getByText('They still have key 14.')).toBeOnTheScreen();
  });

  test('Share opens the share sheet with the address and the invite code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await renderScreen(TeamScreen);

    await pressButton('Share');

    const { message } = share.mock.calls[0][0];
    expect(message).toContain('https://keyrail.example/');
    expect(message).toContain(WORKSPACE.inviteCode);
  });
});

describe('Dealership settings', () => {
  test('saving sends only the edited fields', async () => {
    const updateWorkspace = createHandler();
    await renderScreen(DealershipScreen, { handlers: { 'PATCH /workspace': updateWorkspace } });

    await fillFields({ 'Days from arrival to ready': '3' });
    await pressButton('Save');

    expect(getSentData(updateWorkspace)).toEqual({ targetDaysToReady: 3 });
  });

  test('a repeated location is refused', async () => {
    await renderScreen(DealershipScreen);

    await fillFields({ 'New location': 'forecourt' });
    await pressButton('Add');

    expect(screen.getByText('That location is already on the list.')).toBeOnTheScreen();
  });
});

describe('Approvals', () => {
  const renderJoinRequest = (role, options) =>
    renderScreen(ApprovalsScreen, {
      role,
      members: [buildMember(role), JOINER],
      approvals: [JOIN_REQUEST],
      ...options,
    });

  const renderVehicleApproval = (vehicle, decideApproval = createHandler()) =>
    renderScreen(ApprovalsScreen, {
      role: 'manager',
      vehicles: [vehicle],
      approvals: vehicle.pendingApprovals,
      handlers: { [`POST /approvals/${vehicle.pendingApprovals[0].id}/decision`]: decideApproval },
    });

  test('the admin approves a person with the chosen role and trades', async () => {
    const decideApproval = createHandler();
    const handlers = { [`POST /approvals/${JOIN_REQUEST.id}/decision`]: decideApproval };
    await renderJoinRequest('admin', { handlers });

    await pressRadio('Prep');
    await pressButton('Bodywork');
    await pressButton('Approve');

    const expectedDecision = { state: 'approved', role: 'prep', trades: ['bodywork'] };
    expect(getSentData(decideApproval)).toMatchObject(expectedDecision);
  });

  test('a manager sees people read-only, and why', async () => {
    await renderJoinRequest('manager', { params: { tab: 'people' } });

    expect(screen.getByText('Jo Joiner')).toBeOnTheScreen();
    expect(screen.getByText('Only admins can approve or reject people.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test('a rejection without a reason is not sent', async () => {
    const decideApproval = createHandler();
    await renderVehicleApproval(buildPreparedVehicle(), decideApproval);

    await pressButton('Reject');
    await pressButton('Reject sign-off');

    expect(screen.getByText('Give a reason for rejecting this.')).toBeOnTheScreen();
    expect(decideApproval).not.toHaveBeenCalled();
  });

  test('the second of two decisions is told that the first stands', async () => {
    const refuseDecision = () => Promise.reject(createAlreadyDecidedError());
    await renderVehicleApproval(buildPreparedVehicle(), refuseDecision);

    await pressButton('Approve');

    expect(await screen.findByText(/already been decided/)).toBeOnTheScreen();
  });

  test('a mileage correction shows both figures and warns below the MOT reading', async () => {
    const vehicle = runCommands(buildVehicle({ motMileage: 40_100 }), [
      ['editVehicle', { mileage: 24_310 }, { role: 'sales' }],
    ]);

    await renderVehicleApproval(vehicle);

    expect(screen.getByText('42,310 mi')).toBeOnTheScreen();
    expect(screen.getByText('24,310 mi')).toBeOnTheScreen();
    expect(screen.getByText(/below the 40,100 mi/)).toBeOnTheScreen();
  });
});
