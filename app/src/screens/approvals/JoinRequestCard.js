import { DEFAULT_ROLE } from '@keyrail/domain/constants';
import { useState } from 'react';

import MemberSummary from '../../components/people/MemberSummary.js';
import RoleFields from '../../components/people/RoleFields.js';
import { usePermission } from '../../hooks/useTeam.js';
import DecisionCard from './DecisionCard.js';

const JoinRequestCard = ({ approval, onReject }) => {
  const { isAllowed } = usePermission('managePeople');
  const [fields, setFields] = useState({ role: DEFAULT_ROLE, trades: [] });

  return (
    <DecisionCard
      approval={approval}
      permission="managePeople"
      approvalFields={fields}
      onReject={onReject}
    >
      <MemberSummary member={approval.target} />
      {isAllowed && (
        <RoleFields value={fields} onChange={(change) => setFields({ ...fields, ...change })} />
      )}
    </DecisionCard>
  );
};

export default JoinRequestCard;
