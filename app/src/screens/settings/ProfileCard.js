import { ROLE_LABELS } from '@keyrail/domain/labels';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/base/Text.js';
import IconButton from '../../components/buttons/IconButton.js';
import Avatar from '../../components/display/Avatar.js';
import Badge from '../../components/display/Badge.js';
import Card from '../../components/display/Card.js';
import Row from '../../components/layout/Row.js';
import { SPACING } from '../../constants/theme.js';
import { useCurrentMember } from '../../hooks/useTeam.js';
import NameSheet from './NameSheet.js';

const ProfileCard = () => {
  const { displayName, email, role } = useCurrentMember();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <Row gap={SPACING.gutter}>
        <Avatar name={displayName} size={52} tone="red" />
        <View style={styles.identity}>
          <Row wrap gap={SPACING.xs}>
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {displayName}
            </Text>
            <Badge label={ROLE_LABELS[role]} />
          </Row>
          <Text variant="detail" numberOfLines={1}>
            {email}
          </Text>
        </View>
        <IconButton icon="edit" label="Change my name" onPress={() => setIsEditing(true)} />
      </Row>
      {isEditing && <NameSheet currentName={displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  identity: { flex: 1 },
  name: { flexShrink: 1, marginRight: SPACING.xs },
});

export default ProfileCard;
