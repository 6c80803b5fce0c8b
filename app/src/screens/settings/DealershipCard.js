import { useNavigation } from '@react-navigation/native';

import Card from '../../components/display/Card.js';
import ListRow from '../../components/display/ListRow.js';
import { ROUTES } from '../../constants/routes.js';
import { usePermission, useWorkspace } from '../../hooks/useTeam.js';

const DealershipCard = () => {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { isAllowed } = usePermission('manageWorkspace');
  if (!isAllowed) return null;

  return (
    <Card title={workspace.name}>
      <ListRow
        icon="storefront"
        title="Dealership settings"
        subtitle="Name, logo, prep target and locations"
        onPress={() => navigation.navigate(ROUTES.dealership)}
      />
    </Card>
  );
};

export default DealershipCard;
