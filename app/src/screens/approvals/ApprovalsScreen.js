import { useState } from 'react';

import ConnectionNotice from '../../components/feedback/ConnectionNotice.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import Notice from '../../components/feedback/Notice.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import TabBar from '../../components/layout/TabBar.js';
import { SIZES } from '../../constants/theme.js';
import { usePermission } from '../../hooks/useTeam.js';
import { useIsStockLoaded } from '../../hooks/useVehicles.js';
import ApprovalList from './ApprovalList.js';
import RejectionDialog from './RejectionDialog.js';
import { useApprovalTabs } from './useApprovalTabs.js';

const TAB_LABELS = { people: 'People', signoffs: 'Sign-offs' };

const EMPTY_STATES = {
  people: {
    icon: 'group-add',
    title: 'Nobody is waiting to join',
    message: 'People show here once they sign in and enter the invite code.',
  },
  signoffs: {
    icon: 'task-alt',
    tone: 'green',
    title: 'Nothing to sign off',
    message: 'A car shows here when its four tasks are finished, or when sales lower its mileage.',
  },
};

const buildTabOptions = (approvalsByTab) =>
  Object.entries(TAB_LABELS).map(([value, label]) => {
    const approvalCount = approvalsByTab[value].length;
    return { value, label: approvalCount > 0 ? `${label} ${approvalCount}` : label };
  });

const ApprovalsScreen = () => {
  const isLoaded = useIsStockLoaded();
  const { isAllowed: canManagePeople } = usePermission('managePeople');
  const { tab, approvalsByTab, selectTab } = useApprovalTabs();
  // Held here, because a card unmounts as soon as someone else decides its approval.
  const [rejection, setRejection] = useState(null);
  const approvals = approvalsByTab[tab];

  return (
    <ScreenFrame title="Approvals">
      <TabBar
        label="Kind of approval"
        options={buildTabOptions(approvalsByTab)}
        value={tab}
        onChange={selectTab}
      />
      <ScrollPage key={tab} maxWidth={SIZES.form}>
        <ConnectionNotice message="Approvals need a connection. You can decide when you’re back online." />
        {tab === 'people' && !canManagePeople && (
          <Notice icon="lock-outline" message="Only admins can approve or reject people." />
        )}
        {approvals.length > 0 && (
          <ApprovalList
            approvals={approvals}
            onReject={(approval) => setRejection({ approval, visible: true })}
          />
        )}
        {approvals.length === 0 &&
          (isLoaded ? <EmptyState {...EMPTY_STATES[tab]} /> : <LoadingState />)}
      </ScrollPage>
      {rejection && (
        <RejectionDialog
          key={rejection.approval.id}
          {...rejection}
          onClose={() => setRejection({ ...rejection, visible: false })}
        />
      )}
    </ScreenFrame>
  );
};

export default ApprovalsScreen;
