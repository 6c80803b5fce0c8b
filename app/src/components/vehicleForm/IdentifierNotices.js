import BlockingVehicleNotice from './BlockingVehicleNotice.js';
import MatchingVehicleNotice from './MatchingVehicleNotice.js';

/** The block for a duplicate VRM or VIN, or the warning for a shared last six. */
const IdentifierNotices = ({ conflicts: { identifierError, lastSixMatch }, onOpen }) =>
  lastSixMatch ? (
    <MatchingVehicleNotice
      type="warning"
      title="A car in stock has the same last six"
      vehicle={lastSixMatch}
      advice="You can still save if this is a different car."
      onOpen={onOpen}
    />
  ) : (
    <BlockingVehicleNotice error={identifierError} onOpen={onOpen} />
  );

export default IdentifierNotices;
