import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import {
  ROUTE_TABLE,
  formatValue,
  sendRequest,
  startRouteServer,
} from '../support/routes/routeTable.js';
import { createTeam, signIn } from '../support/team.js';

// A longer run: FUZZ_SEED=7 FUZZ_COUNT=50 node --test test/api/malformedInput.test.js
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUES_PER_FIELD = Number(process.env.FUZZ_COUNT ?? 2);

const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const MALFORMED_VALUES = [
  null,
  '',
  'a\0b',
  '\ud800',
  `'%_\\"{}`,
  '__proto__',
  '9'.repeat(3000),
  -1,
  1e308,
  2 ** 31,
  ['a\0b', null],
  { length: 1, toString: null },
  '00000000-0000-0000-0000-000000000000',
  '0000-00-00T00:00:00Z',
];

const MALFORMED_CURSORS = [
  `epoch-${'9'.repeat(30)}-1`,
  encodeCursor({ rank: 0, time: '2027-02-30T00:00:00Z', id: '1' }),
  encodeCursor({ rank: 0, time: '2027-01-08T00:00:00Z', id: '9'.repeat(30) }),
  encodeCursor({ rank: 2 ** 31, time: '2027-01-08T00:00:00Z', id: '\0' }),
];

const MALFORMED_HEADERS = [
  { 'Idempotency-Key': 'not-a-uuid' },
  { 'Made-At': '2026-02-30T25:00:00+99:99' },
  { 'Made-At': '1900-01-01T00:00:00+23:59' },
];

const server = await startRouteServer();
after(server.stop);
const sharedTeam = await createTeam(server);

let sampleCount = 0;

const listValues = (fieldName) => {
  sampleCount += 1;
  const sampleOptions = { seed: SEED + sampleCount, numRuns: RANDOM_VALUES_PER_FIELD };
  return [
    ...MALFORMED_VALUES,
    ...(['cursor', 'after'].includes(fieldName) ? MALFORMED_CURSORS : []),
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), sampleOptions),
  ];
};

const VALUE_ENCODERS = {
  params: formatValue,
  // An array becomes a repeated parameter.
  query: (value) => (Array.isArray(value) ? value.map(formatValue) : formatValue(value)),
  body: (value) => value,
  form: formatValue,
  files: (value) => Buffer.from(formatValue(value)),
};

/** Functions that each return a valid input with one part of it replaced. */
const listMutations = (row, validInput) => {
  const fieldMutations = Object.entries(VALUE_ENCODERS).flatMap(([part, encodeValue]) =>
    Object.keys(validInput[part] ?? {}).flatMap((name) =>
      listValues(name).map((value) => (input) => ({
        ...input,
        [part]: { ...input[part], [name]: encodeValue(value) },
      })),
    ),
  );
  const headerMutations = MALFORMED_HEADERS.map((headers) => (input) => ({ ...input, headers }));
  const bodies = row.route.startsWith('GET') ? [] : [undefined, null, [], {}];
  const bodyMutations = bodies.map((body) => (input) => ({ params: input.params, body }));
  return [...fieldMutations, ...headerMutations, ...bodyMutations];
};

const isClearRefusal = ({ clientError, body }) =>
  clientError && typeof body.code === 'string' && typeof body.message === 'string';

for (const row of ROUTE_TABLE) {
  test(`${row.title} accepts or clearly refuses malformed input`, async () => {
    const team = row.needsOwnTeam ? await createTeam(server) : sharedTeam;
    const createCall = async () => ({
      client: row.access === 'signedIn' ? await signIn(server) : team.admin,
      input: await row.createInput({ server, team }),
    });
    let call = await createCall();

    const failures = [];
    for (const mutateInput of listMutations(row, call.input)) {
      const input = mutateInput(call.input);
      // A rate limit would stop the input from reaching the handler.
      await server.query('DELETE FROM rate_limits');
      const response = await sendRequest(call.client, row, input);
      // A success uses up the input's unique mark, key or approval.
      if (response.ok) call = await createCall();
      else if (!isClearRefusal(response)) failures.push({ status: response.status, input });
    }
    assert.deepEqual(failures, []);
  });
}
