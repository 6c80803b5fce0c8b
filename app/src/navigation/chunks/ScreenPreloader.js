import { useChunk } from '../../hooks/useChunk.js';
import { usePermission } from '../../hooks/useTeam.js';
import { useIsStockLoaded } from '../../hooks/useVehicles.js';
import { OVERVIEW_CHUNK, SECONDARY_CHUNK } from './screenChunks.js';

const ChunkPreloader = ({ chunk }) => {
  useChunk(chunk);
  return null;
};

/** Loads the lazy screens after the first paint, so that they open if the connection then drops. */
const ScreenPreloader = () => {
  const { isAllowed: canViewOverview } = usePermission('viewOverview');
  const isStockLoaded = useIsStockLoaded();

  return (
    <>
      <ChunkPreloader chunk={SECONDARY_CHUNK} />
      {canViewOverview && isStockLoaded && <ChunkPreloader chunk={OVERVIEW_CHUNK} />}
    </>
  );
};

export default ScreenPreloader;
