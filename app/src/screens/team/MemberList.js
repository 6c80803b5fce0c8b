import { isApprovedMember } from '@keyrail/domain/members';
import { useState } from 'react';

import Button from '../../components/buttons/Button.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import CardGrid from '../../components/layout/CardGrid.js';
import { ROUTES } from '../../constants/routes.js';
import { useOpenSection } from '../../hooks/useOpenSection.js';
import { useMembers } from '../../hooks/useTeam.js';
import FilterTiles from './FilterTiles.js';
import MemberCard from './MemberCard.js';
import { filterMembers } from './memberFilters.js';
import MemberSheet from './MemberSheet.js';

const MemberList = () => {
  const members = useMembers();
  const openSection = useOpenSection();
  const [filterName, setFilterName] = useState('everyone');
  const [openMemberId, setOpenMemberId] = useState(null);
  const matchingMembers = filterMembers(members, filterName);
  const openMember = members.find(({ id }) => id === openMemberId);

  const getPressHandler = (member) => {
    if (isApprovedMember(member)) return () => setOpenMemberId(member.id);
    if (member.state === 'pending') return () => openSection(ROUTES.approvals, { tab: 'people' });
    return undefined;
  };

  return (
    <>
      <FilterTiles members={members} value={filterName} onChange={setFilterName} />
      {matchingMembers.length > 0 ? (
        <CardGrid
          label="Members"
          items={matchingMembers}
          renderItem={(member) => <MemberCard member={member} onPress={getPressHandler(member)} />}
        />
      ) : (
        <EmptyState icon="person-search" title="Nobody in this group">
          <Button
            label="Show everyone"
            variant="outline"
            onPress={() => setFilterName('everyone')}
          />
        </EmptyState>
      )}
      {openMember && <MemberSheet member={openMember} onClose={() => setOpenMemberId(null)} />}
    </>
  );
};

export default MemberList;
