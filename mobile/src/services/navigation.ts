import { router } from 'expo-router';

/** Goes back, or to Orders when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openOrder(orderId: string): void {
  router.navigate(`/orders/${orderId}`);
}
