import { useSyncEngine } from '../context/SyncProvider.js';

/** Changes that work offline. Each resolves once it is stored, or rejects with a KeyrailError. */
export const useCommands = () => {
  const { commands, fixes } = useSyncEngine();
  const { submitCommand, checkInVehicle, addPhotos, removePhoto } = commands;
  return { submitCommand, checkInVehicle, addPhotos, removePhoto, retryPhoto: fixes.retryPhoto };
};
