import type { ReactNode } from 'react';

import { useAppState } from '../../store/StoreContext';
import { PaywallOffer, type PaywallOfferProps } from './PaywallOffer';
import { PurchaseSuccess } from './PurchaseSuccess';

interface PaywallProps extends PaywallOfferProps {
  readonly onContinue: () => void;
}

/** Success follows the entitlement, so a purchase that completes after its timeout also counts. */
export function Paywall({ onContinue, ...offerProps }: PaywallProps): ReactNode {
  const isPro = useAppState((state) => state.isPro);
  return isPro ? <PurchaseSuccess onContinue={onContinue} /> : <PaywallOffer {...offerProps} />;
}
