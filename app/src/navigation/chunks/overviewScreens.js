// The entry module of OVERVIEW_CHUNK, which holds the chart library.
export { default as OverviewScreen } from '../../screens/overview/OverviewScreen.js';
export { default as OverviewVehiclesScreen } from '../../screens/overview/OverviewVehiclesScreen.js';
