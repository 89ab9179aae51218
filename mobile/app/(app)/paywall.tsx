import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { paywallCauseSchema } from '../../features/billing/paywallCause';
import { PaywallScreen } from '../../features/billing/PaywallScreen';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen cause={paywallCauseSchema.parse(useLocalSearchParams())} />;
}
