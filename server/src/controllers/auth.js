import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { codeRequestSchema, codeVerificationSchema } from '@keyrail/domain/schemas/requests';
import { deleteSession, deleteUserSessions } from '../models/sessions.js';
import { issueSession } from '../services/sessions.js';
import { sendSignInCode, verifySignInCode } from '../services/signInCodes.js';

export const requestCode = async (request, response) => {
  const { email } = parseInput(codeRequestSchema, request.body);
  await sendSignInCode(request.context, email);
  response.json({ sent: true });
};

export const verifyCode = async (request, response) => {
  const { email, code } = parseInput(codeVerificationSchema, request.body);
  await verifySignInCode(request.context, email, code);
  response.json({ token: await issueSession(request.context, email) });
};

export const signOut = async ({ context, caller }, response) => {
  await deleteSession(context.database.system, caller.tokenHash);
  response.status(204).end();
};

export const signOutEverywhere = async ({ context, caller }, response) => {
  await deleteUserSessions(context.database.system, caller.userId);
  response.status(204).end();
};
