import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/display/Card.js';
import Divider from '../../components/display/Divider.js';
import SectionHeading from '../../components/display/SectionHeading.js';
import Row from '../../components/layout/Row.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import InboxRow from './InboxRow.js';

const InboxSection = ({ title, action, notifications, onOpen }) => {
  const now = useNow();
  if (notifications.length === 0) return null;

  return (
    <View>
      <Row style={styles.header}>
        <SectionHeading title={title} />
        {action}
      </Row>
      <Card style={styles.card}>
        {notifications.map((notification, index) => (
          <Fragment key={notification.id}>
            {index > 0 && <Divider />}
            <InboxRow notification={notification} now={now} onOpen={onOpen} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.xs,
  },
  card: { gap: 0, padding: SPACING.xs },
});

export default InboxSection;
