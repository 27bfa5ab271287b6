import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { MAX_LENGTHS } from '../../domain/userFact';
import { DISTRACTOR_FIELDS, isAnswerInText } from '../../domain/userFactDraft';
import type { DraftForm } from './useDraftForm';

export function DraftFields({ form }: { readonly form: DraftForm }): ReactNode {
  const { t } = useTranslation();
  const { draft, getFieldProps } = form;
  return (
    <>
      <TextField
        {...getFieldProps('text')}
        placeholder={t('editor.textPlaceholder')}
        lengthLimit={MAX_LENGTHS.text}
        multiline
      />
      <SectionLabel>{t('editor.sourceSection')}</SectionLabel>
      <TextField {...getFieldProps('sourceTitle')} />
      <TextField
        {...getFieldProps('sourceUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SectionLabel>{t('editor.quizSection')}</SectionLabel>
      <TextField {...getFieldProps('question')} />
      <TextField
        {...getFieldProps('answer')}
        hint={isAnswerInText(draft) ? undefined : t('editor.answerHint')}
      />
      {DISTRACTOR_FIELDS.map((field) => (
        <TextField key={field} {...getFieldProps(field)} />
      ))}
    </>
  );
}
