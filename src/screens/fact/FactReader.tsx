import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '../../components/Button';
import { CardDeck } from '../../components/CardDeck';
import { FactCard } from '../../components/FactCard';
import { layout } from '../../components/layout';
import type { AnyFact } from '../../domain/fact';
import { FlagSheet } from '../flags/FlagSheet';
import { FactActionBar } from './FactActionBar';
import { FactMenuSheet } from './FactMenuSheet';
import { ShareSheet } from './ShareSheet';
import { useOpenSource } from './useOpenSource';

interface FactReaderProps {
  readonly facts: readonly AnyFact[];
  readonly index: number;
  readonly mainButton: ButtonProps;
  readonly onNext?: () => void;
  readonly onPrevious?: () => void;
}

/** The card `facts[index]` with every card action, for Today, the topic reader and the detail. */
export function FactReader({ mainButton, facts, ...deckProps }: FactReaderProps): ReactNode {
  const openSource = useOpenSource();
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | 'flag' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const fact = facts[deckProps.index];
  if (!fact) return null;

  return (
    <View style={[layout.column, layout.fill]}>
      <CardDeck
        {...deckProps}
        items={facts}
        renderCard={(item, isCurrent) => (
          <FactCard
            fact={item}
            isCurrent={isCurrent}
            onOpenMenu={() => setOpenSheet('menu')}
            onOpenSource={openSource}
          />
        )}
      />
      <FactActionBar fact={fact} mainButton={mainButton} onShare={() => setOpenSheet('share')} />
      {openSheet === 'menu' && (
        <FactMenuSheet fact={fact} onFlag={() => setOpenSheet('flag')} onClose={closeSheet} />
      )}
      {openSheet === 'share' && <ShareSheet fact={fact} onClose={closeSheet} />}
      {openSheet === 'flag' && <FlagSheet factId={fact.id} onClose={closeSheet} />}
    </View>
  );
}
