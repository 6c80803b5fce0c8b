import { hash } from 'node:crypto';
import { STAGES } from '@keyrail/domain/constants';
import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { DATE_ORDER_LABELS, IMPORT_FIELD_LABELS } from '@keyrail/domain/spreadsheets';
import { z } from 'zod/v3';
import { listIdentifierMatches } from '../models/vehicleMatches.js';
import { findWorkspace } from '../models/workspaces.js';
import { buildImportReport } from '../services/spreadsheets/planning/importReport.js';
import { planImport } from '../services/spreadsheets/planning/planImport.js';
import { executeCommands } from '../writes/executeCommands.js';
import { applyOnce, writeAsMember } from '../writes/transaction.js';
import { readAsCaller } from './support/requestRead.js';
import { getIdempotency } from './support/requestWrite.js';

const parseMappingJson = (text, context) => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'mapping must be JSON, such as {"vrm": "Reg"}.' });
    return z.NEVER;
  }
};

const importFormSchema = z.object({
  mapping: z
    .string()
    .default('{}')
    .transform(parseMappingJson)
    .pipe(z.record(z.enum(Object.keys(IMPORT_FIELD_LABELS)), z.string().nullable())),
  stage: z.enum(STAGES).default('arrived'),
  sheet: z.string().optional(),
  headerLine: z.coerce.number().int().nonnegative().optional(),
  dateOrder: z.enum(Object.keys(DATE_ORDER_LABELS)).optional(),
  commit: z.enum(['true', 'false']).default('false'),
});

/** Plans `rows` against the stored stock, without the vehicles in `ignoredIds`. */
const planRows = async ({ db, workspace, actor, receivedAt }, rows, ignoredIds = new Set()) => {
  const candidates = rows.flatMap(({ fields }) => fields ?? []);
  const matches = await listIdentifierMatches(db, workspace.id, candidates);
  const storedVehicles = matches.filter(({ id }) => !ignoredIds.has(id));
  return planImport(rows, storedVehicles, { actor, receivedAt, locations: workspace.locations });
};

const previewRows = (request, rows) =>
  readAsCaller(request, async (db, workspaceId) => {
    const { caller, context } = request;
    const workspace = await findWorkspace(db, workspaceId);
    const actor = { id: caller.userId, role: caller.role };
    return planRows({ db, workspace, actor, receivedAt: context.clock.now().toISOString() }, rows);
  });

/** An Idempotency-Key is bound to its file, so that its reuse for another file is refused. */
const getImportIdempotency = (request) => {
  const { operation, ...idempotency } = getIdempotency(request);
  return { ...idempotency, operation: `${operation} ${hash('sha256', request.file.buffer)}` };
};

const commitRows = (request, rows) => {
  const idempotency = getImportIdempotency(request);
  return writeAsMember(request.context, request.caller, async (write) => {
    let plannedRows;
    const createdIds = await applyOnce(write.db, idempotency, async () => {
      plannedRows = await planRows(write, rows);
      const commands = plannedRows.flatMap(({ command }) => command ?? []);
      await executeCommands(write, commands);
      return commands.map(({ vehicleId }) => vehicleId);
    });
    // A repeated request reports the vehicles of the first as created, not as duplicates.
    return plannedRows ?? planRows(write, rows, new Set(createdIds));
  });
};

export const importStock = async (request, response) => {
  const { spreadsheets, clock } = request.context;
  const { commit, ...options } = parseInput(importFormSchema, request.body);
  const stockFile = await spreadsheets.readStockFile(request.file.buffer, options, clock.now());
  const processRows = commit === 'true' ? commitRows : previewRows;
  response.json(buildImportReport(stockFile, await processRows(request, stockFile.rows)));
};
