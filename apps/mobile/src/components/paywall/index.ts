export { default as OfferButtons } from './OfferButtons';
export { default as PaywallHero } from './PaywallHero';
export { default as PlanComparison } from './PlanComparison';
export { default as ProFeatureList } from './ProFeatureList';
export { default as PurchaseTerms } from './PurchaseTerms';
export { default as SubscriptionStatus } from './SubscriptionStatus';
