import { router } from 'expo-router';

export const ROUTES = {
  home: '/',
  gallery: '/gallery',
  profile: '/profile',
  checkIn: '/check-in',
  generating: '/generating',
  photo: '/photo',
  settings: '/settings',
} as const;

export function getDrawingRoute(screen: 'colouring' | 'finished' | 'detail', drawingId: string): string {
  return `/${screen}/${drawingId}`;
}

/** With `isNew`, the canvas animates its lines in. */
export function getNewDrawingRoute(drawingId: string): string {
  return `${getDrawingRoute('colouring', drawingId)}?isNew=true`;
}

/** A screen opened by a link may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(ROUTES.home);
  }
}
