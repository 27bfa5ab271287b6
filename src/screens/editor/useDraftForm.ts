import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { TextFieldProps } from '../../components/TextField';
import { cleanInput } from '../../domain/text';
import type { UserFact } from '../../domain/userFact';
import {
  createDraft,
  DRAFT_FIELDS,
  type DraftField,
  type UserFactDraft,
  validateDraft,
} from '../../domain/userFactDraft';
import { useServices } from '../../services/ServicesContext';

export interface DraftForm {
  readonly draft: UserFactDraft;
  readonly hasChanges: boolean;
  readonly getFieldProps: (field: DraftField) => TextFieldProps;
  /** Returns true for a valid draft. Otherwise shows the errors and focuses the first one's field. */
  readonly validateForm: () => boolean;
}

export function useDraftForm(fact: UserFact | undefined): DraftForm {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const initialDraft = createDraft(fact);
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const inputsRef = useRef<Partial<Record<DraftField, TextInput | null>>>({});
  const errors = validateDraft(draft);

  function getErrorMessage(field: DraftField): string | undefined {
    const error = errors[field];
    return error && t(`validation.${error.code}`, { ...error });
  }

  function getFieldProps(field: DraftField): TextFieldProps {
    const nextField = DRAFT_FIELDS[DRAFT_FIELDS.indexOf(field) + 1];
    return {
      ref: (input) => {
        inputsRef.current[field] = input;
      },
      label: t(`editor.fields.${field}`),
      value: draft[field],
      error:
        areErrorsVisible || errors[field]?.code === 'tooLong' ? getErrorMessage(field) : undefined,
      onChangeText: (text) => setDraft((current) => ({ ...current, [field]: text })),
      enterKeyHint: nextField ? 'next' : 'done',
      submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextField && inputsRef.current[nextField]?.focus(),
    };
  }

  function validateForm(): boolean {
    const invalidField = DRAFT_FIELDS.find((field) => errors[field]);
    if (!invalidField) return true;
    setAreErrorsVisible(true);
    inputsRef.current[invalidField]?.focus();
    screenReader.announce(
      `${t(`editor.fields.${invalidField}`)}: ${getErrorMessage(invalidField)}`,
    );
    return false;
  }

  const hasChanges = DRAFT_FIELDS.some((field) => cleanInput(draft[field]) !== initialDraft[field]);
  return { draft, hasChanges, getFieldProps, validateForm };
}
