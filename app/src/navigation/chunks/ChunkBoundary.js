import ErrorState from '../../components/feedback/ErrorState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import { useChunk } from '../../hooks/useChunk.js';

const ChunkLoader = ({ chunk, renderFrame, children }) => {
  const { chunkExports, error, retry } = useChunk(chunk);
  if (chunkExports) return children;
  if (!error) return renderFrame(<LoadingState />);

  return renderFrame(
    <ErrorState
      icon="cloud-off"
      message="This page hasn’t been downloaded yet. Check your signal and try again, or reload Keyrail."
      onRetry={retry}
    />,
  );
};

/** Renders `children` once `chunk`, if any, has loaded. `renderFrame` wraps the states before that. */
const ChunkBoundary = (props) => (props.chunk ? <ChunkLoader {...props} /> : props.children);

export default ChunkBoundary;
