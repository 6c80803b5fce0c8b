import { useState } from 'react';

import { useCommands } from '../../hooks/useCommands.js';
import { usePermission } from '../../hooks/useTeam.js';
import { formatPlateText } from '../../utils/plateText.js';
import Button from '../buttons/Button.js';
import MessageSheet from './MessageSheet.js';

const CommentButton = ({ vehicle }) => {
  const { submitCommand } = useCommands();
  const { denialReason } = usePermission('addComment');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label="Add a comment"
        icon="chat-bubble-outline"
        variant="outline"
        size="small"
        disabledReason={denialReason && `${denialReason} Add a note to a task instead.`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MessageSheet
          title={`Comment on ${formatPlateText(vehicle)}`}
          subtitle="The whole team can read it. Leave out customer details."
          label="Comment"
          saveLabel="Post"
          onSave={(fields) => submitCommand('addComment', vehicle.id, fields)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default CommentButton;
