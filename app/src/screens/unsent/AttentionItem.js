import { useState } from 'react';

import Notice from '../../components/feedback/Notice.js';
import DiscardPrompt from './DiscardPrompt.js';
import FieldFixForm from './FieldFixForm.js';
import FixButtons from './FixButtons.js';
import UnsentGroup from './UnsentGroup.js';

/** A change that could not be sent, with the reason and the ways to finish or discard it. */
const AttentionItem = ({ item }) => {
  const [step, setStep] = useState('choose');
  const showChoices = () => setStep('choose');

  return (
    <UnsentGroup entries={[item.entry, ...item.heldEntries]}>
      <Notice type="warning" title={item.problem.message} />
      {step === 'choose' && (
        <FixButtons
          item={item}
          onEdit={() => setStep('edit')}
          onDiscard={() => setStep('discard')}
        />
      )}
      {step === 'edit' && <FieldFixForm item={item} onCancel={showChoices} />}
      {step === 'discard' && <DiscardPrompt entry={item.entry} onCancel={showChoices} />}
    </UnsentGroup>
  );
};

export default AttentionItem;
