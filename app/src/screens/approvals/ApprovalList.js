import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import JoinRequestCard from './JoinRequestCard.js';
import MileageCorrectionCard from './MileageCorrectionCard.js';
import SignoffCard from './SignoffCard.js';

// Each sign-off card requests its vehicle's photos, so a long queue is mounted in pages.
const PAGE_SIZE = 12;

const CARDS_BY_KIND = {
  membership: JoinRequestCard,
  prep_signoff: SignoffCard,
  mileage_correction: MileageCorrectionCard,
};

const ApprovalList = ({ approvals, onReject }) => {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const renderCard = (approval) => {
    const ApprovalCard = CARDS_BY_KIND[approval.kind];
    return <ApprovalCard key={approval.id} approval={approval} onReject={onReject} />;
  };

  return (
    <>
      {approvals.slice(0, visibleCount).map(renderCard)}
      {approvals.length > visibleCount && (
        <Button
          label="Show newer requests"
          variant="outline"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};

export default ApprovalList;
