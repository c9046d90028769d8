import type { Segments } from '@bendline/core/geo/coordinate';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { requestConfirmation } from '../../components/confirmation';
import { showErrorToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { useRouteFollower } from './route-follower-context';

export interface RouteToFollow {
  title: string;
  segments: Segments;
}

/** A mutation that makes a route the followed one and opens Record. */
export function useFollowRoute() {
  const follower = useRouteFollower();
  const accountId = useViewerId();

  async function confirmReplacement(): Promise<boolean> {
    const { route } = follower.store.getState();
    if (!route) return true;
    return requestConfirmation({
      icon: Route,
      title: 'Switch routes?',
      message: `You're following “${route.title}”.`,
      confirmLabel: 'Switch',
    });
  }

  return useMutation({
    gcTime: 0,
    async mutationFn({ title, segments }: RouteToFollow) {
      if (!(await confirmReplacement())) return;
      await follower.followRoute(accountId, title, segments);
      router.dismissTo('/record');
    },
    onError: showErrorToast,
  });
}
