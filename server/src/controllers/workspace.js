import { randomUUID } from 'node:crypto';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { workspaceCreationSchema, workspaceUpdateSchema } from '@keyrail/domain/schemas/requests';
import {
  findLogoName,
  findWorkspace,
  replaceInviteCode,
  updateWorkspaceSettings,
} from '../models/workspaces.js';
import { prepareLogo } from '../services/images.js';
import { generateInviteCode } from '../services/inviteCodes.js';
import { setUpWorkspace } from '../writes/account.js';
import { readAsCaller, requireFound } from './support/requestRead.js';
import { getIdempotency, runRequestWrite } from './support/requestWrite.js';
import { CACHE_AND_REVALIDATE, CACHE_FOREVER, sendImage } from './support/sendImage.js';

/** Runs `apply(write)`, and resolves to the changed workspace. */
const changeWorkspace = (request, apply) =>
  runRequestWrite(request, {
    apply,
    readResponseBody: ({ db, workspace }) => findWorkspace(db, workspace.id),
  });

/** A null `content` removes the logo. Each logo has a new name, and so a new URL. */
const replaceLogo = async ({ context, db, workspace }, content) => {
  const { id: workspaceId, logoName: oldName } = workspace;
  const name = content && `${randomUUID()}.png`;
  await updateWorkspaceSettings(db, workspaceId, { logoName: name });
  if (name) await context.mediaStore.saveFile({ workspaceId, name, content }, db);
  if (oldName) await context.mediaStore.deleteFile({ workspaceId, name: oldName }, db);
};

export const createWorkspace = async (request, response) => {
  const workspaceId = await setUpWorkspace(request.context, request.caller, {
    ...parseInput(workspaceCreationSchema, request.body),
    idempotency: getIdempotency(request),
  });
  response.status(201).json(await readAsCaller(request, (db) => findWorkspace(db, workspaceId)));
};

export const updateWorkspace = async (request, response) => {
  const changes = parseInput(workspaceUpdateSchema, request.body);
  const saveChanges = ({ db, workspace }) => updateWorkspaceSettings(db, workspace.id, changes);
  response.json(await changeWorkspace(request, saveChanges));
};

export const regenerateInviteCode = async (request, response) => {
  const saveCode = ({ db, workspace }) => replaceInviteCode(db, workspace.id, generateInviteCode());
  response.json(await changeWorkspace(request, saveCode));
};

export const uploadLogo = async (request, response) => {
  const content = await prepareLogo(request.file.buffer);
  response.json(await changeWorkspace(request, (write) => replaceLogo(write, content)));
};

export const deleteLogo = async (request, response) => {
  response.json(await changeWorkspace(request, (write) => replaceLogo(write, null)));
};

export const getLogo = async (request, response) => {
  const name = requireFound(await readAsCaller(request, findLogoName), 'logo');
  const cacheControl = request.query.version === name ? CACHE_FOREVER : CACHE_AND_REVALIDATE;
  await sendImage(request, response, { name, cacheControl });
};
