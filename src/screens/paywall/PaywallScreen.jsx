import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.jsx';
import { Button } from '../../components/Button.jsx';
import { QuiltBlock } from '../../components/drawing/QuiltBlock.jsx';
import { LoadingState } from '../../components/EmptyState.jsx';
import { AnimatedPerle } from '../../components/perle/AnimatedPerle.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Heading, Text } from '../../components/Text.jsx';
import { BILLING_MESSAGES } from '../../constants/billingMessages.js';
import { COLORWAYS, SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useRecordCount } from '../../hooks/useRecords.js';
import { useExportBackup } from '../backup/useExportBackup.js';
import { PlanCard } from './PlanCard.jsx';
import { usePlans } from './usePlans.js';

const BENEFITS = [
  { motif: 'pinwheel', colors: COLORWAYS.indigo, text: 'Yardage that never leaves you short' },
  { motif: 'hourglass', colors: COLORWAYS.gray, text: 'See which fabrics blend, from a photo' },
  { motif: 'ninePatch', colors: COLORWAYS.madder, text: 'Shop your own stash first' },
];

function RenewalTerms({ hasTrial }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {hasTrial ? 'You are billed when the free trial ends. ' : ''}
      Renews automatically at the price shown until you cancel in your app store, at least 24 hours before
      renewal.
    </Text>
  );
}

function ExportWorkButton() {
  const { exportBackup, progressDialog } = useExportBackup();
  const recordCount =
    useRecordCount('projects') + useRecordCount('fabrics') + useRecordCount('shoppingItems');
  if (recordCount === 0) return null;
  return (
    <>
      <Button variant="outline" label="Export my saved work" onPress={exportBackup} />
      {progressDialog}
    </>
  );
}

export function PaywallScreen({ navigation }) {
  const { status, purchasePlan, restorePurchases, refreshEntitlement } = useEntitlement();
  const { plans, errorCode, loadPlans } = usePlans();
  const [message, setMessage] = useState(null);
  const storeError = BILLING_MESSAGES[errorCode ?? status];

  const [startPurchase, isPurchasing] = useAsyncAction(async planId =>
    setMessage(await purchasePlan(planId)),
  );

  async function retryConnection() {
    setMessage(null);
    await Promise.all([refreshEntitlement(), loadPlans()]);
  }

  return (
    <Screen>
      <View style={styles.hero}>
        <AnimatedPerle size={92} mood="cheering" />
        <Heading level={1} variant="display" maxFontSizeMultiplier={1.6}>
          Piecewise
        </Heading>
        <Text color="textMuted" align="center">
          Plan your quilt before you cut a thing.
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ text, ...block }) => (
          <View key={text} style={styles.benefit}>
            <QuiltBlock {...block} size={36} />
            <Text>{text}</Text>
          </View>
        ))}
      </View>

      {storeError && <Banner {...storeError} action={{ label: 'Try again', onPress: retryConnection }} />}
      {!plans && !storeError && <LoadingState label="Getting prices from the store" />}
      {plans?.map(plan => (
        <PlanCard key={plan.id} plan={plan} disabled={isPurchasing} onPress={() => startPurchase(plan.id)} />
      ))}
      {message && message !== storeError && <Banner {...message} />}
      {plans && <RenewalTerms hasTrial={plans.some(plan => plan.trialDays > 0)} />}

      <Button
        variant="outline"
        label="Restore purchases"
        onPress={async () => setMessage(await restorePurchases())}
      />
      <ExportWorkButton />
      <View style={styles.links}>
        {['Support', 'Terms', 'Privacy'].map(route => (
          <Button key={route} variant="text" label={route} onPress={() => navigation.navigate(route)} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
  },
  benefits: {
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
