import sharp from 'sharp';

import { readBody } from '../support/apiClient.js';
import { addPendingMember, createEmail, signIn } from '../support/team.js';
import { fillFields, getAlert, getButton, getField, getHeading } from './support/controls.js';
import { attachTransparentLogo } from './support/fileChooser.js';
import { expect, test } from './support/fixtures.js';
import { signInByEmail } from './support/signIn.js';
import { getEmptyBoard } from './support/stockBoard.js';

const askToJoin = async (page, fields) => {
  await fillFields(page, fields);
  await getButton(page, 'Ask to join').click();
};

test.use({ serverOptions: { environment: { ALLOW_NEW_WORKSPACES: 'false' } } });

test('acceptance check 1: the first user creates North Motors and is its admin', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({ viewport: 'desk' });
  await signInByEmail(page, server, createEmail());

  await fillFields(page, { 'Dealership name': 'North Motors', 'Your name': 'Alex Shaw' });
  await getButton(page, 'Create dealership').click();

  await expect(getEmptyBoard(page)).toBeVisible();
  await expect(page.getByRole('navigation').getByText('North Motors')).toBeVisible();
  await expect(page.getByRole('navigation').getByText('Admin', { exact: true })).toBeVisible();
});

test('acceptance check 2: an approved joiner’s screen opens the stock board', async ({
  server,
  team,
  openDevice,
}) => {
  const joiner = await signIn(server);
  const joinerPage = await openDevice({ user: joiner });
  const adminPage = await openDevice({ user: team.admin, viewport: 'desk' });
  const inviteCode = team.workspace.inviteCode.toLowerCase();
  await askToJoin(joinerPage, { 'Invite code': inviteCode, 'Your name': 'Jo Joiner' });
  await expect(getHeading(joinerPage, 'Awaiting approval')).toBeVisible();

  await adminPage.getByRole('link', { name: 'Approvals, 1 waiting' }).click();
  await getButton(adminPage, 'Approve').click();

  await expect(getEmptyBoard(joinerPage)).toBeVisible();
  const { membership } = await readBody(joiner.get('/me'));
  expect(membership).toMatchObject({ displayName: 'Jo Joiner', role: 'sales', state: 'active' });
});

test('a rejected joiner reads the reason and asks again', async ({ server, team, openDevice }) => {
  const joinerPage = await openDevice({ user: await addPendingMember(server, team) });
  const adminPage = await openDevice({ user: team.admin, path: '/approvals' });

  await getButton(adminPage, 'Reject').click();
  await fillFields(adminPage, { Reason: 'Use your full name.' });
  await getButton(adminPage, 'Reject request').click();
  await expect(joinerPage.getByText('Use your full name.')).toBeVisible();

  await getButton(joinerPage, 'Ask again').click();
  await expect(getField(joinerPage, 'Your name')).toHaveValue('Jo Joiner');
  await askToJoin(joinerPage, { 'Invite code': team.workspace.inviteCode });

  await expect(getHeading(joinerPage, 'Awaiting approval')).toBeVisible();
  await expect(adminPage.getByRole('tab', { name: 'People 1' })).toBeVisible();
});

test('a pending joiner withdraws and returns to Join', async ({ server, team, openDevice }) => {
  const page = await openDevice({ user: await addPendingMember(server, team) });

  await getButton(page, 'Withdraw request').click();
  await getButton(page, 'Withdraw').click();

  await expect(getField(page, 'Invite code')).toBeVisible();
  await expect(getAlert(page, 'Request withdrawn')).toBeVisible();
  expect(await readBody(team.admin.get('/approvals'))).toEqual({ approvals: [] });
});

test.describe('on a server that allows new workspaces', () => {
  test.use({ serverOptions: { environment: { ALLOW_NEW_WORKSPACES: 'true' } } });

  test('a new user sets up a second dealership with a transparent logo', async ({
    server,
    team,
    openDevice,
  }) => {
    const user = await signIn(server);
    const page = await openDevice({ user });

    await page.getByRole('button', { name: 'Set up a dealership' }).click();
    await fillFields(page, { 'Dealership name': 'South Motors', 'Your name': 'Sol South' });
    await attachTransparentLogo(page, 'Add logo');
    await expect(getButton(page, 'Change logo')).toBeVisible();
    await getButton(page, 'Create dealership').click();

    await expect(page.getByRole('img', { name: 'South Motors logo' })).toBeVisible();
    const { workspace } = await readBody(user.get('/me'));
    expect(workspace.id).not.toBe(team.workspace.id);
    const logo = await readBody(user.get('/workspace/logo'));
    expect(await sharp(logo).stats()).toMatchObject({ isOpaque: false });
  });
});
