import type { Subscription } from '@/services/Subscription';

export function combineSubscriptions(...subscriptions: readonly Subscription[]): Subscription {
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}
