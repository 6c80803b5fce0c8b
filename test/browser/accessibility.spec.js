import { ROUTES } from '../../app/src/constants/routes.js';
import { addPhoto } from '../support/photos.js';
import { checkIn, finishTasks, updateTask, updateVehicle } from '../support/stock.js';
import {
  addPendingMember,
  addRejectedMember,
  addSuspendedMember,
  decideApproval,
  signIn,
} from '../support/team.js';
import { listAccessibilityViolations } from './support/accessibility.js';
import { VIEWPORTS } from './support/devices.js';
import { expect, test } from './support/fixtures.js';
import { buildVehiclePath } from './support/vehiclePage.js';

// A row's `text` is visible once the screen has loaded. `sheets` names the buttons that open its
// main sheets. `deskText` is visible in a desk layout that differs enough to be checked too.

const SESSION_SCREENS = {
  signIn: { status: 'signedOut', text: 'Work email' },
  welcome: { status: 'noWorkspace', text: 'Join a dealership' },
  join: { status: 'noWorkspace', buttonName: 'Join a dealership', text: 'Ask to join' },
  workspaceSetup: { status: 'noWorkspace', buttonName: 'Set up', text: 'Dealership name' },
  waiting: { status: 'pending', text: 'Awaiting approval' },
  rejected: { status: 'rejected', text: 'Request rejected' },
  suspended: { status: 'suspended', text: 'Access suspended' },
};

const VEHICLE_PATH = '/stock/:vehicleId';

const WORKSPACE_SCREENS = {
  stock: { path: '/stock', text: 'AB12 CDE', sheets: ['Spreadsheets'], deskText: 'Choose a car' },
  vehicle: {
    path: VEHICLE_PATH,
    text: 'Photo added',
    sheets: ['Edit key number', 'Not reserved', 'Valet status', 'Add a comment'],
    deskText: 'Not needed',
  },
  editVehicle: { path: `${VEHICLE_PATH}/edit`, text: 'Identity' },
  checkIn: { path: '/check-in', text: 'Condition notes' },
  myTasks: { path: '/tasks', text: 'AB12 CDE' },
  approvals: { path: '/approvals?tab=signoffs', text: 'Mileage correction', sheets: ['Reject'] },
  keys: { path: '/keys', text: 'Cars with no key', deskText: '1 in' },
  overview: { path: '/overview', text: 'Average days', deskText: '4/4' },
  overviewVehicles: { path: '/overview/ready', text: '0.0 days to ready' },
  team: { path: '/team', text: 'Pat Prep', sheets: ['Pat Prep', 'Regenerate invite code'] },
  dealership: { path: '/dealership', text: 'Prep target' },
  settings: { path: '/settings', text: 'Key reminders' },
  import: { path: '/import', text: 'Choose a file' },
  inbox: { path: '/inbox', text: 'New arrival' },
  unsent: { path: '/unsent', text: 'Nothing is waiting' },
  notFound: { path: '/unknown-address', text: 'Go to stock' },
};

const createUsersByStatus = async (server, team) => ({
  noWorkspace: await signIn(server),
  pending: await addPendingMember(server, team),
  rejected: await addRejectedMember(server, team),
  suspended: await addSuspendedMember(server, team),
});

/** Gives every workspace screen something to show. Returns the vehicle in prep. */
const seedStock = async ({ admin, sales, prep }) => {
  const [readyVehicle, finishedVehicle] = [await checkIn(sales), await checkIn(sales)];
  await Promise.all([finishTasks(prep, readyVehicle), finishTasks(prep, finishedVehicle)]);
  await decideApproval(admin, readyVehicle.id);

  const vehicle = await checkIn(sales, { vrm: 'AB12CDE', make: 'Ford', keyNumber: '14' });
  await addPhoto(sales, vehicle);
  await updateTask(sales, vehicle, 'valet', { assignee: admin.id, status: 'in_progress' });
  await updateVehicle(sales, vehicle, { mileage: 100 });
  return vehicle;
};

const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

const expectNoViolations = async (page, content) => {
  await expect(content).toBeVisible();
  expect.soft(await listAccessibilityViolations(page), `${page.url()} ${content}`).toEqual([]);
};

const checkSheet = async (page, buttonName) => {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expectNoViolations(page, page.getByRole('dialog'));
  await page.keyboard.press('Escape');
};

test('every route has a row', () => {
  const checkedRoutes = Object.keys({ ...SESSION_SCREENS, ...WORKSPACE_SCREENS });
  const screenRoutes = Object.keys(ROUTES).filter((route) => route !== 'drawer');

  expect(checkedRoutes.toSorted()).toEqual(screenRoutes.toSorted());
});

test('axe finds nothing serious outside the workspace', async ({ openDevice, server, team }) => {
  test.slow();
  const users = await createUsersByStatus(server, team);

  for (const { status, buttonName, text } of Object.values(SESSION_SCREENS)) {
    const page = await openDevice({ user: users[status] });
    if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    await expectNoViolations(page, findText(page, text));
    await page.close();
  }
});

test('axe finds nothing serious inside the workspace', async ({ openDevice, team }) => {
  test.slow();
  const vehiclePath = buildVehiclePath(await seedStock(team));
  const page = await openDevice({ user: team.admin });

  for (const { path, text, sheets = [], deskText } of Object.values(WORKSPACE_SCREENS)) {
    await page.setViewportSize(VIEWPORTS.phone);
    await page.goto(path.replace(VEHICLE_PATH, vehiclePath));
    await expectNoViolations(page, findText(page, text));
    for (const buttonName of sheets) await checkSheet(page, buttonName);
    if (deskText) {
      await page.setViewportSize(VIEWPORTS.desk);
      await expectNoViolations(page, findText(page, deskText));
    }
  }
});
