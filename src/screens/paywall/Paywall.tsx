import type { ReactNode } from 'react';

import { useAppState } from '../../store/StoreContext';
import { PaywallOffer } from './PaywallOffer';
import type { PaywallReason } from './PaywallPitch';
import { PurchaseSuccess } from './PurchaseSuccess';

interface PaywallProps {
  readonly reason: PaywallReason;
  readonly onContinue: () => void;
}

/** Success follows the entitlement, so a purchase that completes after its timeout also counts. */
export function Paywall({ reason, onContinue }: PaywallProps): ReactNode {
  const isPro = useAppState((state) => state.isPro);
  return isPro ? <PurchaseSuccess onContinue={onContinue} /> : <PaywallOffer reason={reason} />;
}
