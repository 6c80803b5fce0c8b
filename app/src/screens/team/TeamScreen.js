import ConnectionNotice from '../../components/feedback/ConnectionNotice.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import HeaderAction from '../../components/layout/HeaderAction.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import ScrollPage from '../../components/layout/ScrollPage.js';
import { ROUTES } from '../../constants/routes.js';
import { useIsStockLoaded } from '../../hooks/useVehicles.js';
import InviteCard from './InviteCard.js';
import MemberList from './MemberList.js';

const TeamScreen = ({ navigation }) => {
  const isLoaded = useIsStockLoaded();

  return (
    <ScreenFrame
      title="Team"
      actions={
        <HeaderAction
          icon="storefront"
          label="Dealership settings"
          onPress={() => navigation.navigate(ROUTES.dealership)}
        />
      }
    >
      <ScrollPage>
        <ConnectionNotice message="Team changes need a connection." />
        <InviteCard />
        {isLoaded ? <MemberList /> : <LoadingState message="Loading your team…" />}
      </ScrollPage>
    </ScreenFrame>
  );
};

export default TeamScreen;
