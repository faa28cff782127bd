import { type Href, router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened from a link has no previous screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens `href` directly above Home, so that Back skips the steps that led to it. */
export function openAboveHome(href: Href): void {
  goHome();
  router.push(href);
}

export function openPaywall(): void {
  router.navigate('/paywall');
}
