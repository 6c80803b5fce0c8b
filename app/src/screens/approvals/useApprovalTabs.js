import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApprovals, useMembers, usePermission } from '../../hooks/useTeam.js';
import { useVehicles } from '../../hooks/useVehicles.js';

/** Adds each approval's `target`, and omits those whose target is not in `targets`. */
const attachTargets = (approvals, targets) => {
  const targetsById = new Map(targets.map((target) => [target.id, target]));
  return approvals
    .map((approval) => ({ ...approval, target: targetsById.get(approval.targetId) }))
    .filter(({ target }) => target);
};

/** The pending approvals of each tab, and the open tab, which is the route's `tab` parameter. */
export const useApprovalTabs = () => {
  const navigation = useNavigation();
  const requestedTab = useRoute().params?.tab;
  const approvals = useApprovals();
  const people = attachTargets(approvals, useMembers());
  const signoffs = attachTargets(approvals, useVehicles());
  const { isAllowed: canManagePeople } = usePermission('managePeople');

  const approvalsByTab = { people, signoffs };
  const isTabChosen = Object.keys(approvalsByTab).includes(requestedTab);
  const defaultTab = canManagePeople && people.length > 0 ? 'people' : 'signoffs';
  const tab = isTabChosen ? requestedTab : defaultTab;
  const hasApprovals = approvalsByTab[tab].length > 0;

  // Once the default tab shows a request, a later request must not switch to the other tab.
  useEffect(() => {
    if (!isTabChosen && hasApprovals) navigation.setParams({ tab });
  }, [navigation, isTabChosen, hasApprovals, tab]);

  return { tab, approvalsByTab, selectTab: (nextTab) => navigation.setParams({ tab: nextTab }) };
};
