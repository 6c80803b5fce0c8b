/** A phone runs one instance of the app, so there is nothing to coordinate with. */
export const tabs = {
  runExclusive: (_lockName, task) => task(),
  tryExclusive: (_lockName, task) => task(true),
  onStorageChange: () => () => {},
};
