import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { selectProcedurePhotos } from '../../../domain/photos';
import { canAttachFiles } from '../../../services/device/composers';
import { useCollection } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { CheckboxRow } from '../../../shared/components/CheckboxRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { DialogBody } from '../../../shared/dialogs/DialogBody';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { PatientInformationNotice } from '../../records/components/PatientInformationNotice';
import { formatShareText, formatSmsText, MAX_SMS_LENGTH } from '../shareText';
import { useSendShare } from '../useSendShare';
import { ProcedureChoices } from './ProcedureChoices';

const CHANNELS = [
  { value: 'sms', label: 'Text message', icon: MessageSquare },
  { value: 'email', label: 'E-mail', icon: Mail },
];
// As long as a typical link, so that the preview is cut where the message will be.
const LINK_PLACEHOLDER = '[the link to this photo is added when you send]';

export function ShareForm({ title, surgeons, procedures, hasProcedureChoice }) {
  const { showDialog } = useDialog();
  const photos = useCollection('photos');
  const [channel, setChannel] = useState('email');
  const [includesContact, setIncludesContact] = useState(hasProcedureChoice);
  const [includesPreferences, setIncludesPreferences] = useState(true);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [excludedIds, setExcludedIds] = useState([]);

  const chosenProcedures = procedures.filter(({ id }) => !excludedIds.includes(id));
  const cardPhotos = chosenProcedures.flatMap(({ id }) => selectProcedurePhotos(photos, id));
  const cards = chosenProcedures.map((procedure) => ({
    procedure,
    photos: includesPhotos ? selectProcedurePhotos(photos, procedure.id) : [],
  }));
  const content = { title, surgeons, cards, includesContact, includesPreferences };
  const { isSending, sendShare, copyShare } = useSendShare(content);

  const isSms = channel === 'sms';
  const hasLinks = isSms || !canAttachFiles;
  const previewUrls = Object.fromEntries(
    hasLinks ? cardPhotos.map(({ id }) => [id, LINK_PLACEHOLDER]) : [],
  );

  function showPreview() {
    const text = (isSms ? formatSmsText : formatShareText)(content, previewUrls);
    const renderContent = () => (
      <DialogBody>
        <Card tabIndex={0}>
          <AppText selectable>{text}</AppText>
        </Card>
      </DialogBody>
    );
    return showDialog({ title: 'Preview', renderContent });
  }

  return (
    <PlainScreen
      title={`Share ${title}`}
      hasCloseButton
      footerActions={[
        { label: 'Copy', icon: Copy, onPress: copyShare },
        {
          label: isSms ? 'Open message' : 'Open e-mail',
          icon: Send,
          isLoading: isSending,
          onPress: () => sendShare(channel),
        },
      ]}
    >
      <ScreenScrollView>
        <SegmentedControl
          label="Send by"
          options={CHANNELS}
          value={channel}
          onChange={setChannel}
        />
        <PatientInformationNotice />
        {isSms && formatShareText(content, previewUrls).length > MAX_SMS_LENGTH && (
          <Notice
            title="Too long for one text."
            message="It will be cut short and say what’s missing. E-mail sends all of it."
          />
        )}
        <SectionHeader title="Include" action={{ label: 'Preview', onPress: showPreview }} />
        <RowGroup dividerIndent={56}>
          {surgeons.length > 0 && (
            <CheckboxRow
              title="Contact details"
              isChecked={includesContact}
              onChange={setIncludesContact}
            />
          )}
          {surgeons.length > 0 && (
            <CheckboxRow
              title="General preferences"
              isChecked={includesPreferences}
              onChange={setIncludesPreferences}
            />
          )}
          {cardPhotos.length > 0 && (
            <CheckboxRow
              title="Photos"
              subtitle={`${cardPhotos.length} ${hasLinks ? 'linked for 7 days' : 'attached'}`}
              isChecked={includesPhotos}
              onChange={setIncludesPhotos}
            />
          )}
          {!hasProcedureChoice && (
            <CheckboxRow title="Every section of the card" isChecked isDisabled />
          )}
        </RowGroup>
        {hasProcedureChoice && procedures.length > 0 && (
          <ProcedureChoices
            procedures={procedures}
            excludedIds={excludedIds}
            onChange={setExcludedIds}
          />
        )}
      </ScreenScrollView>
    </PlainScreen>
  );
}
