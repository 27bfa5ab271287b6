import { type ReactNode, useState } from 'react';

import { returnToTabs } from '../../hooks/navigation';
import { useAppState } from '../../store/StoreContext';
import { Paywall } from './Paywall';
import type { PaywallReason } from './PaywallPitch';

interface ProGateProps {
  readonly reason: PaywallReason;
  readonly isRequired?: boolean;
  readonly children: ReactNode;
}

/** Shows a free user the paywall in place of `children`, however the route was reached. */
export function ProGate({ reason, isRequired = true, children }: ProGateProps): ReactNode {
  const isLocked = useAppState((state) => isRequired && !state.isPro);
  // Stays true after a purchase, until the user leaves the success state.
  const [isPaywallOpen, setIsPaywallOpen] = useState(isLocked);
  if (!isLocked && !isPaywallOpen) return children;
  // Close returns to the tabs, because the screen beneath can be locked too.
  return (
    <Paywall reason={reason} onContinue={() => setIsPaywallOpen(false)} onClose={returnToTabs} />
  );
}
