import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from './types';

/** Navigates from outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
