import { STOCK_FILTERS } from '@keyrail/domain/stockFilters';

/** Archived vehicles are not on the device, so this filter is answered by the server. */
export const ARCHIVED_FILTER = 'archived';

/** The `filter` route parameter, or 'all' when it is absent or unknown. */
export const parseBoardFilter = (filter) =>
  filter === ARCHIVED_FILTER || Object.hasOwn(STOCK_FILTERS, filter) ? filter : 'all';

export const filterVehicles = (vehicles, filter) =>
  filter === ARCHIVED_FILTER ? [] : vehicles.filter(STOCK_FILTERS[filter].isMatch);
