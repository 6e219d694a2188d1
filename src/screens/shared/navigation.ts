import { router, useNavigation } from 'expo-router';

/** A screen that was opened by a link has nothing below it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns to Data if it is in the stack, and pushes it otherwise, so that the stack stays short. */
export function useOpenData(): (params?: { readonly previousPassId: string }) => void {
  const navigation = useNavigation();
  return (params) => {
    const href = { pathname: '/data', params };
    if (navigation.getState()?.routes.some(({ name }) => name === 'data')) router.dismissTo(href);
    else router.navigate(href);
  };
}

export function openComparison(sessionIds: readonly string[]): void {
  router.navigate({ pathname: '/compare', params: { ids: sessionIds.join(',') } });
}
