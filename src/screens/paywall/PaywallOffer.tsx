import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout, useHasLargeText, useIsCompact } from '../../components/layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PinnedNotice } from '../../components/PinnedNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { computeSaving, type PlanId, type Product } from '../../domain/products';
import { useLanguage } from '../../i18n/LanguageProvider';
import { type BillingError, purchasePlan, restorePurchases } from '../../store/actions/entitlement';
import { useAppStore } from '../../store/StoreContext';
import { BillingStatus } from './BillingStatus';
import { LegalLinks } from './LegalLinks';
import { PaywallPitch, type PaywallReason } from './PaywallPitch';
import { PlanCard } from './PlanCard';
import { ProFeatures } from './ProFeatures';
import { TrialTimeline } from './TrialTimeline';
import { useProducts } from './useProducts';

export interface PaywallOfferProps {
  readonly reason: PaywallReason;
  readonly onClose: () => void;
}

export function PaywallOffer({ reason, onClose }: PaywallOfferProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useLanguage();
  const store = useAppStore();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const { isLoading, products, reloadProducts } = useProducts();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('weekly');
  const [pendingRequest, setPendingRequest] = useState<PlanId | 'restore' | null>(null);
  const [error, setError] = useState<BillingError | null>(null);
  const product = products.find(({ planId }) => planId === selectedPlanId) ?? products[0];
  const isRestoring = pendingRequest === 'restore';
  const isPurchasing = pendingRequest !== null && !isRestoring;

  async function sendRequest(request: PlanId | 'restore'): Promise<void> {
    setPendingRequest(request);
    setError(null);
    setError(
      await (request === 'restore' ? restorePurchases(store) : purchasePlan(store, request)),
    );
    setPendingRequest(null);
  }

  function getPurchaseLabel({ planId, trialDays }: Product): string {
    if (isPurchasing) return t('paywall.purchasing');
    return trialDays > 0
      ? t('paywall.startTrial', { count: trialDays })
      : t(`paywall.plans.${planId}.subscribe`);
  }

  const restoreButton = (
    <Button
      variant="plain"
      label={t('paywall.restore')}
      isBusy={isRestoring}
      isDisabled={isPurchasing}
      onPress={() => sendRequest('restore')}
    />
  );
  const renewalNote = product && (
    <Text variant="footnote" color="secondaryText" isCentered>
      {t(`paywall.plans.${product.planId}.renewal`, {
        price: formatPrice(product.price, product.currencyCode),
      })}
    </Text>
  );

  return (
    <Screen>
      <NavigationHeader isTask onBack={onClose} action={!hasLargeText && restoreButton} />
      <ScreenBody>
        <PaywallPitch reason={reason} />
        {!isCompact && <ProFeatures />}
        {product ? (
          <View role="radiogroup" style={layout.wrappingRow}>
            {products.map((plan) => (
              <PlanCard
                key={plan.planId}
                product={plan}
                saving={computeSaving(plan, products)}
                isSelected={plan === product}
                onSelect={() => setSelectedPlanId(plan.planId)}
              />
            ))}
          </View>
        ) : (
          <BillingStatus isLoading={isLoading} />
        )}
        {product && product.trialDays > 0 && <TrialTimeline product={product} />}
        {hasLargeText && renewalNote}
        {isCompact && <ProFeatures />}
        {hasLargeText && restoreButton}
        <LegalLinks />
      </ScreenBody>
      <ScreenFooter>
        {error && <PinnedNotice tone="error" message={t(`paywall.errors.${error}`)} />}
        {product ? (
          <Button
            variant="pro"
            label={getPurchaseLabel(product)}
            isBusy={isPurchasing}
            isDisabled={isRestoring}
            onPress={() => sendRequest(product.planId)}
          />
        ) : (
          !isLoading && <Button variant="pro" label={t('common.retry')} onPress={reloadProducts} />
        )}
        {!hasLargeText && renewalNote}
      </ScreenFooter>
    </Screen>
  );
}
