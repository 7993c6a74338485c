import {
  CommonActions,
  type NavigationState,
  type PartialState,
  StackActions,
} from '@react-navigation/native';
import { partialMatchKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type NotificationData, useDeviceServices } from '@/lib/device';
import { useCurrentUser, useIsClient } from '@/stores/sessionStore';

import { navigationRef } from './navigationRef';
import { getNotificationTarget, type NotificationTarget } from './notificationTargets';

/**
 * Opens the screen of a tapped push or reminder. The gateway holds a tap back until this hook
 * subscribes, which is after sign-in and the biometric gate.
 */
export function useNotificationRouting(): void {
  const { push } = useDeviceServices();
  const userId = useCurrentUser().id;
  const isClient = useIsClient();

  useEffect(() => {
    // A reminder has no `userId`: sign-out cancels it.
    const isForUser = (data: NotificationData) => (data.userId ?? userId) === userId;
    const getTarget = (data: NotificationData) => getNotificationTarget(data, isClient);

    const unsubscribeFromTaps = push.onOpen((data) => {
      const target = getTarget(data);
      if (target && isForUser(data) && !isTargetOpen(target)) openTarget(target);
    });
    const unsubscribeFromPushes = push.onReceive((data) => {
      const isOpenConversation = data.type === 'message' && isTargetOpen(getTarget(data));
      return { showBanner: isForUser(data) && !isOpenConversation };
    });

    return () => {
      unsubscribeFromTaps();
      unsubscribeFromPushes();
    };
  }, [push, userId, isClient]);
}

function isTargetOpen(target: NotificationTarget | null): boolean {
  if (!target?.route) return false;
  return partialMatchKey([navigationRef.getCurrentRoute()], [target.route]);
}

function openTarget({ tab, route }: NotificationTarget): void {
  const [tabsRoute] = navigationRef.getRootState()?.routes ?? [];

  if (tab && tabsRoute) {
    // One action, so that an open form can ask before it is discarded and then resume it whole.
    const routes = [{ ...tabsRoute, params: { screen: tab } }, ...(route ? [route] : [])];
    navigationRef.dispatch(CommonActions.reset({ routes } as PartialState<NavigationState>));
  } else if (route) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
