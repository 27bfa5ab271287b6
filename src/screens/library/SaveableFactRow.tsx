import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '../../components/FactRow';
import { getPublisherName } from '../../components/getPublisherName';
import { SaveButton } from '../../components/SaveButton';
import type { AnyFact } from '../../domain/fact';
import { openFact } from '../../hooks/navigation';
import { useSaveToggle } from '../../hooks/useSaveToggle';

interface SaveableFactRowProps {
  readonly fact: AnyFact;
  readonly terms: readonly string[];
}

export function SaveableFactRow({ fact, terms }: SaveableFactRowProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, toggleSave } = useSaveToggle(fact.id);
  // A search also matches the source title, so a result shows it.
  const captionParts = [
    t(`topics.${fact.topicId}`),
    getPublisherName(fact, t),
    terms.length > 0 && fact.sourceTitle,
  ];
  return (
    <FactRow
      fact={fact}
      terms={terms}
      caption={captionParts.filter(Boolean).join(' · ')}
      accessory={<SaveButton isPlain isSaved={isSaved} onPress={toggleSave} />}
      onPress={() => openFact(fact.id)}
    />
  );
}
