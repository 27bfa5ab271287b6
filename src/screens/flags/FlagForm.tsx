import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RadioRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetBody, SheetFooter } from '../../components/overlay/Sheet';
import { TextField } from '../../components/TextField';
import {
  FLAG_REASONS,
  type FlagReason,
  type FlagReport,
  MAX_FLAG_NOTE_LENGTH,
} from '../../domain/flags';
import { cleanInput, countCodePoints } from '../../domain/text';

interface FlagFormProps {
  /** The fact's earlier report, which the form edits. */
  readonly queuedReport: FlagReport | undefined;
  readonly onUnsavedNoteChange: (hasUnsavedNote: boolean) => void;
  readonly onSubmit: (reason: FlagReason, note: string) => void;
}

export function FlagForm({
  queuedReport,
  onUnsavedNoteChange,
  onSubmit,
}: FlagFormProps): ReactNode {
  const { t } = useTranslation();
  const initialNote = queuedReport?.note ?? '';
  const [selectedReason, setSelectedReason] = useState(queuedReport?.reason ?? FLAG_REASONS[0]);
  const [note, setNote] = useState(initialNote);
  const isTooLong = countCodePoints(cleanInput(note)) > MAX_FLAG_NOTE_LENGTH;

  function changeNote(text: string): void {
    setNote(text);
    onUnsavedNoteChange(cleanInput(text) !== initialNote);
  }

  return (
    <>
      <SheetBody>
        {queuedReport && <Notice tone="primary" message={t('flag.alreadyQueued')} />}
        <View role="radiogroup">
          {FLAG_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              label={t(`flag.reasons.${reason}`)}
              isChecked={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </View>
        <TextField
          label={t('flag.note')}
          placeholder={t('flag.notePlaceholder')}
          hint={t('flag.noteHint')}
          error={isTooLong ? t('validation.tooLong', { limit: MAX_FLAG_NOTE_LENGTH }) : undefined}
          lengthLimit={MAX_FLAG_NOTE_LENGTH}
          multiline
          value={note}
          onChangeText={changeNote}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          label={t('flag.send')}
          isDisabled={isTooLong}
          onPress={() => onSubmit(selectedReason, cleanInput(note))}
        />
      </SheetFooter>
    </>
  );
}
