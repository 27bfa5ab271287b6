import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '../../hooks/navigation';
import { Paywall } from './Paywall';

export function PaywallScreen(): ReactNode {
  const { reason } = useLocalSearchParams();
  return (
    <Paywall
      reason={reason === 'saves' ? reason : 'general'}
      onContinue={goBack}
      onClose={goBack}
    />
  );
}
