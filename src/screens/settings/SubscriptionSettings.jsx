import { ListCard } from '../../components/Card.jsx';
import { ListRow } from '../../components/ListRow.jsx';
import { Section } from '../../components/Section.jsx';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { formatDate } from '../../utils/text/formatDate.js';

const PLAN_LABELS = { trial: 'Free trial', monthly: 'Monthly plan', yearly: 'Yearly plan', none: 'No plan' };

export function SubscriptionSettings() {
  const { billing } = useServices();
  const { entitlement, restorePurchases } = useEntitlement();
  const { showToast } = useFeedback();
  const period = entitlement.expiresAt ? `, through ${formatDate(entitlement.expiresAt)}` : '';

  const openManagement = () =>
    billing
      .openManagement()
      .catch(() => showToast('Open your app store’s account page and choose Subscriptions.'));

  return (
    <Section title="Subscription">
      <ListCard>
        <ListRow
          icon="credit-card-outline"
          title="Manage subscription"
          subtitle={PLAN_LABELS[entitlement.plan] + period}
          onPress={openManagement}
        />
        <ListRow
          icon="restore"
          title="Restore purchases"
          trailing={null}
          onPress={async () => showToast((await restorePurchases()).text)}
        />
      </ListCard>
    </Section>
  );
}
