import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../../src/components/layout';
import { INK_COLORS } from '../../src/theme/colors';
import { RADII, SPACING } from '../../src/theme/tokens';
import { devServices, fakeBilling } from '../devServices';
import { useDevSettings } from '../devSettings';
import { BILLING_OUTCOMES } from '../fakeBilling';
import { seedYearOfUse } from '../seedYearOfUse';
import { PanelButton, PanelSection } from './PanelControls';

const OUTCOME_LABELS = {
  success: 'Success',
  cancelled: 'Cancelled',
  networkError: 'Network error',
  timeout: 'Timeout',
  lateSuccess: 'Success after timeout',
};

const DEVICE_CONDITIONS = [
  { key: 'isOffline', label: 'Offline' },
  { key: 'isMailAppMissing', label: 'No mail app' },
  { key: 'areNotificationsDenied', label: 'Notifications denied' },
  { key: 'areWritesFailing', label: 'Writes fail' },
] as const;

const updateDevSettings = useDevSettings.setState;

export function DevPanel({ onRestart }: { readonly onRestart: () => void }): ReactNode {
  const settings = useDevSettings();
  const [isOpen, setIsOpen] = useState(false);

  function restartApp(): void {
    onRestart();
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={[layout.column, styles.content]}
    >
      <PanelSection title="Developer panel">
        <PanelButton label="Close panel" isActive onPress={() => setIsOpen(false)} />
        <PanelButton label="Restart app" onPress={restartApp} />
        <PanelButton
          label="Seed a year of use"
          onPress={() => seedYearOfUse(devServices).then(restartApp)}
        />
      </PanelSection>
      <PanelSection title={`Date offset in days: ${settings.dayOffset}`}>
        <PanelButton
          label="Advance a day"
          onPress={() => updateDevSettings({ dayOffset: settings.dayOffset + 1 })}
        />
        <PanelButton
          label="Go back a day"
          onPress={() => updateDevSettings({ dayOffset: settings.dayOffset - 1 })}
        />
        <PanelButton
          label="Use the real date"
          onPress={() => updateDevSettings({ dayOffset: 0 })}
        />
      </PanelSection>
      <PanelSection title="Purchase outcome">
        {BILLING_OUTCOMES.map((billingOutcome) => (
          <PanelButton
            key={billingOutcome}
            label={OUTCOME_LABELS[billingOutcome]}
            isActive={billingOutcome === settings.billingOutcome}
            onPress={() => updateDevSettings({ billingOutcome })}
          />
        ))}
      </PanelSection>
      <PanelSection title="Subscription">
        <PanelButton label="End trial or renew" onPress={fakeBilling.renewSubscription} />
        <PanelButton label="Cancel in store" onPress={fakeBilling.cancelSubscription} />
        <PanelButton label="Expire" onPress={fakeBilling.expireSubscription} />
      </PanelSection>
      <PanelSection title="Device">
        {DEVICE_CONDITIONS.map(({ key, label }) => (
          <PanelButton
            key={key}
            label={label}
            isActive={settings[key]}
            onPress={() => updateDevSettings({ [key]: !settings[key] })}
          />
        ))}
      </PanelSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The handle fits inside the screen margin, so it covers no control.
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 14,
    height: 64,
    justifyContent: 'center',
  },
  grip: { width: 4, height: 44, borderRadius: RADII.pill, backgroundColor: INK_COLORS.switchTrack },
  panel: { backgroundColor: INK_COLORS.background },
  content: { paddingVertical: 64, gap: SPACING.xxl },
});
