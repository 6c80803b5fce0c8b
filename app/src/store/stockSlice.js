import { createSlice, freeze, original } from '@reduxjs/toolkit';

import { cacheLoaded, pageReceived, stockCleared } from './actions.js';

const initialState = {
  cursor: null,
  /** False until the whole stock has been read once, from the cache or from the server. */
  isLoaded: false,
  /** Includes the archived vehicles seen since launch, so that an older revision is recognised. */
  vehiclesById: {},
  /** During a full reload, the ids that it has not delivered yet. Otherwise null. */
  staleIds: null,
  membersById: {},
  approvalsById: {},
  workspace: null,
};

const startReload = (state) => {
  const vehicleIds = Object.keys(original(state).vehiclesById);
  state.staleIds = Object.fromEntries(vehicleIds.map((id) => [id, true]));
  state.membersById = {};
  state.approvalsById = {};
};

const finishReload = (state) => {
  for (const id of Object.keys(state.staleIds ?? {})) delete state.vehiclesById[id];
  state.staleIds = null;
  state.isLoaded = true;
};

/** After a database restore revisions go back, so a stale vehicle is replaced by any revision. */
const storeVehicle = (state, vehicle) => {
  const known = original(state).vehiclesById[vehicle.id];
  const isNewer = !known || vehicle.revision > known.revision;
  const restoresNotes = known?.areNotesMissing && vehicle.revision === known.revision;
  if (!isNewer && !restoresNotes && !state.staleIds?.[vehicle.id]) return;
  // Immer skips a frozen object, which saves a deep traversal of every vehicle in a page.
  state.vehiclesById[vehicle.id] = freeze(vehicle);
  delete state.staleIds?.[vehicle.id];
};

const storeRows = (rowsById, rows, shouldKeep) => {
  for (const row of rows) {
    if (shouldKeep(row)) rowsById[row.id] = row;
    else delete rowsById[row.id];
  }
};

const storePage = (state, { payload: { page } }) => {
  if (page.reset) startReload(state);
  for (const vehicle of page.vehicles) storeVehicle(state, vehicle);
  storeRows(state.membersById, page.members, (member) => member.state !== 'removed');
  storeRows(state.approvalsById, page.approvals, (approval) => approval.state === 'pending');
  if (page.workspace) state.workspace = page.workspace;
  state.cursor = page.cursor;
  if (!page.more) finishReload(state);
};

/** The state that the server has confirmed. Selectors apply unsent commands over it. */
export const stockSlice = createSlice({
  name: 'stock',
  initialState,
  reducers: {
    vehicleReceived: (state, { payload: vehicle }) => storeVehicle(state, vehicle),
  },
  extraReducers: (builder) => {
    builder
      .addCase(pageReceived, storePage)
      .addCase(cacheLoaded, (_state, { payload }) => ({ ...initialState, ...payload.stock }))
      .addCase(stockCleared, () => initialState);
  },
  selectors: {
    selectStock: (state) => state,
    selectIsStockLoaded: (state) => state.isLoaded,
    selectConfirmedVehiclesById: (state) => state.vehiclesById,
    selectMembersById: (state) => state.membersById,
    selectApprovalsById: (state) => state.approvalsById,
  },
});

export const { vehicleReceived } = stockSlice.actions;

export const {
  selectStock,
  selectIsStockLoaded,
  selectConfirmedVehiclesById,
  selectMembersById,
  selectApprovalsById,
} = stockSlice.selectors;
