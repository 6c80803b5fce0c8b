import { useState } from 'react';

import Card from '../../components/display/Card.js';
import Notice from '../../components/feedback/Notice.js';
import SegmentedControl from '../../components/inputs/SegmentedControl.js';
import RecallNotice from '../../components/registry/RecallNotice.js';
import DescriptionFields from '../../components/vehicleForm/DescriptionFields.js';
import FormField from '../../components/vehicleForm/FormField.js';
import IdentifierNotices from '../../components/vehicleForm/IdentifierNotices.js';
import MakeModelFields from '../../components/vehicleForm/MakeModelFields.js';
import StatusFields from '../../components/vehicleForm/StatusFields.js';
import { getLookupFields, hasOnlyIdentifier } from '../../forms/checkInDraft.js';
import { getOptionalFields } from '../../forms/checkInLayout.js';
import { useBreakpoint } from '../../hooks/useBreakpoint.js';
import IdentifierField from './IdentifierField.js';
import LookupSummary from './LookupSummary.js';

const IDENTIFIER_OPTIONS = [
  { value: 'vrm', label: 'Reg' },
  { value: 'vin', label: 'VIN' },
  { value: 'lastSix', label: 'New car (last six)' },
];

/** Which car this is: its identifier, and the details that a lookup fills. */
const IdentityCard = ({ checkIn }) => {
  const { draft, changeDraft, clearDraft, form, lookup } = checkIn;
  const kind = draft.identifierKind;
  const { isDesk } = useBreakpoint();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hasDescription, hasStatuses, secondIdentifier } = getOptionalFields(draft, {
    isExpanded,
    isManualEntry: !lookup.isSupported || ['notFound', 'failed'].includes(lookup.status),
  });

  const changeKind = (identifierKind) => {
    form.clearErrors();
    changeDraft((currentDraft) => ({ ...currentDraft, identifierKind }));
  };

  const handleOpenMatch = () => {
    if (form.conflicts.identifierError && hasOnlyIdentifier(draft)) clearDraft();
  };

  return (
    <Card>
      <SegmentedControl
        label="Identify the car by"
        options={IDENTIFIER_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      <IdentifierField key={kind} checkIn={checkIn} autoFocus={isDesk} />
      <IdentifierNotices conflicts={form.conflicts} onOpen={handleOpenMatch} />
      {lookup.status === 'notFound' && (
        <Notice type="warning" icon="search-off" title="No record – enter details manually" />
      )}
      {getLookupFields(draft)?.hasRecall && <RecallNotice />}
      {kind !== 'lastSix' && (
        <LookupSummary
          draft={draft}
          placeholder={hasDescription ? 'Tax, MOT and more' : 'Colour, year, fuel, tax and MOT'}
          isLoading={lookup.status === 'loading'}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <MakeModelFields form={form} />
      {hasDescription && <DescriptionFields form={form} />}
      {hasStatuses && <StatusFields form={form} />}
      {secondIdentifier && <FormField form={form} field={secondIdentifier} />}
    </Card>
  );
};

export default IdentityCard;
