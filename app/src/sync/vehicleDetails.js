import { detailsReceived, selectDetails } from '../store/detailsSlice.js';
import { selectIsActive } from '../store/sessionSlice.js';
import { vehicleReceived } from '../store/stockSlice.js';

const getVehicleUrl = (vehicleId) => `/vehicles/${encodeURIComponent(vehicleId)}`;

/** Fetches what the feed does not carry: photos, history and archived vehicles. */
export const createVehicleDetails = ({ store, session, cache, clock }) => {
  const getDetails = (vehicleId) => selectDetails(store.getState(), vehicleId);

  const storeDetails = (vehicleId, changes) => {
    store.dispatch(
      detailsReceived({ vehicleId, details: { ...getDetails(vehicleId), ...changes } }),
    );
    return cache.saveDetails();
  };

  const fetchHistoryPage = (vehicleId, cursor, signal) =>
    session.request({ url: `${getVehicleUrl(vehicleId)}/history`, params: { cursor }, signal });

  /** Reads as far back as the user has already paged, so that a refresh shortens no timeline. */
  const fetchHistory = async (vehicleId, signal) => {
    const shownCount = getDetails(vehicleId).events.length;
    const history = { events: [], nextCursor: null };
    do {
      const page = await fetchHistoryPage(vehicleId, history.nextCursor, signal);
      history.events.push(...page.events);
      history.nextCursor = page.next ?? null;
    } while (history.nextCursor && history.events.length < shownCount);
    return history;
  };

  const loadVehicleDetails = async (vehicleId, signal) => {
    const [{ photos, ...vehicle }, history] = await Promise.all([
      session.request({ url: getVehicleUrl(vehicleId), signal }),
      fetchHistory(vehicleId, signal),
    ]);
    if (!selectIsActive(store.getState())) return;
    store.dispatch(vehicleReceived(vehicle));
    await storeDetails(vehicleId, { photos, ...history, fetchedAt: clock.getServerTime() });
  };

  const loadOlderEvents = async (vehicleId) => {
    const { nextCursor } = getDetails(vehicleId);
    if (!nextCursor) return;
    const page = await fetchHistoryPage(vehicleId, nextCursor);
    const details = getDetails(vehicleId);
    if (details.nextCursor !== nextCursor) return;
    const events = [...details.events, ...page.events];
    await storeDetails(vehicleId, { events, nextCursor: page.next ?? null });
  };

  return { loadVehicleDetails, loadOlderEvents };
};
