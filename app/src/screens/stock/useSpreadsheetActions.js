import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes.js';
import { usePermission } from '../../hooks/useTeam.js';

/** Import, for roles that have it, and Export: `[{label, icon, onPress}]`. */
export const useSpreadsheetActions = (onExport) => {
  const navigation = useNavigation();
  const { isAllowed: canImport } = usePermission('importStock');
  const importAction = {
    label: 'Import',
    icon: 'file-upload',
    onPress: () => navigation.navigate(ROUTES.import),
  };
  const exportAction = { label: 'Export', icon: 'file-download', onPress: onExport };

  return canImport ? [importAction, exportAction] : [exportAction];
};
