import { createStandInRegistry } from '../../../dev/server/standInRegistry.js';
import { createFixedOcr } from '../ocr/fixedOcr.js';
import { startTestServer } from '../testServer.js';
import { STOCK_ROUTES } from './stockRoutes.js';
import { TEAM_ROUTES } from './teamRoutes.js';

/**
 * One row for each route, and another for each `variant` of a request that needs a different role.
 *
 * - `access`: "anyone", "signedIn", or the lowest role.
 * - `status`: the status of a success, if it is not 200.
 * - `refusals`: the status for each kind of caller who has access and is still refused.
 * - `needsOwnTeam`: the request changes callers or settings that other rows depend on.
 * - `createInput({ server, team })`: a valid `{ params, query, headers, body, form, files }`.
 */
export const ROUTE_TABLE = [...STOCK_ROUTES, ...TEAM_ROUTES].map((row) => ({
  title: row.variant ? `${row.route} (${row.variant})` : row.route,
  status: 200,
  refusals: {},
  createInput: () => ({}),
  ...row,
}));

/** A server on which every row of ROUTE_TABLE can succeed. */
export const startRouteServer = () => {
  const registry = createStandInRegistry();
  return startTestServer({ services: { registry, ocr: createFixedOcr() } });
};

/** The form in which `value` goes into a path, a query, a header or a multipart field. */
export const formatValue = (value) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

export const sendRequest = (client, { route }, input) => {
  const { params, query = {}, headers = {}, body, form = {}, files = {} } = input;
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  const request = client[method.toLowerCase()](path).query(query).set(headers);
  if (body !== undefined) request.type('json').send(JSON.stringify(body));
  for (const [name, value] of Object.entries(form)) request.field(name, formatValue(value));
  for (const [name, content] of Object.entries(files)) request.attach(name, content, name);
  return request;
};
