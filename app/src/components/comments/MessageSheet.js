import { LIMITS } from '@keyrail/domain/constants';
import { completeMention, listMentionedMemberIds, suggestMentions } from '@keyrail/domain/mentions';
import { useRef, useState } from 'react';

import { useAction } from '../../hooks/useAction.js';
import { useActiveMembers, useCurrentMember, useMemberNames } from '../../hooks/useTeam.js';
import Button from '../buttons/Button.js';
import Notice from '../feedback/Notice.js';
import Chip from '../inputs/Chip.js';
import ChipRow from '../inputs/ChipRow.js';
import TextField from '../inputs/TextField.js';
import Sheet from '../overlays/Sheet.js';

/** Edits text with @mentions, and awaits `onSave({text, mentions})` before it closes. */
const MessageSheet = ({ label, saveLabel, initialText = '', onSave, onClose, ...sheetProps }) => {
  const inputRef = useRef(null);
  const currentMember = useCurrentMember();
  const colleagues = useActiveMembers().filter(({ id }) => id !== currentMember?.id);
  const getMemberName = useMemberNames();
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // Editing a note alerts only the members that it did not already mention.
  const earlierMentions = listMentionedMemberIds(initialText, colleagues);
  const mentions = listMentionedMemberIds(text, colleagues).filter(
    (memberId) => !earlierMentions.includes(memberId),
  );
  const suggestions = suggestMentions(text, colleagues);

  const save = useAction(async () => {
    await onSave({ text, mentions });
    onClose();
  });

  const changeText = (nextText) => {
    setText(nextText);
    setIsConfirmingDiscard(false);
    save.clearError();
  };

  const insertMention = (member) => {
    changeText(completeMention(text, member));
    inputRef.current?.focus();
  };

  return (
    <Sheet
      onClose={() => (text.trim() === initialText ? onClose() : setIsConfirmingDiscard(true))}
      footer={
        <>
          <Button label={saveLabel} busy={save.isBusy} onPress={() => save.run()} />
          {isConfirmingDiscard && <Button label="Discard" variant="danger" onPress={onClose} />}
        </>
      }
      {...sheetProps}
    >
      <TextField
        ref={inputRef}
        autoFocus
        multiline
        label={label}
        value={text}
        characterLimit={LIMITS.notesLength}
        error={save.error?.message}
        hint={
          mentions.length > 0
            ? `This will alert ${mentions.map(getMemberName).join(', ')}.`
            : 'Type @ to alert a colleague.'
        }
        onChangeText={changeText}
      />
      {suggestions.length > 0 && (
        <ChipRow label="Colleagues to mention" overflow="wrap">
          {suggestions.map((member) => (
            <Chip
              key={member.id}
              label={member.displayName}
              onPress={() => insertMention(member)}
            />
          ))}
        </ChipRow>
      )}
      {isConfirmingDiscard && (
        <Notice type="warning" message="What you typed hasn’t been saved yet." />
      )}
    </Sheet>
  );
};

export default MessageSheet;
