import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { parsePostLink } from './post-link';

/** The router discards a link to a protected route. This keeps a post link and opens it once `isSignedIn` is true. */
export function usePendingPostLink(isSignedIn: boolean) {
  const pendingPostId = useRef(isSignedIn ? null : parsePostLink(getLinkingURL()));

  useEffect(() => {
    if (isSignedIn) return;
    const subscription = addEventListener('url', ({ url }) => {
      pendingPostId.current = parsePostLink(url) ?? pendingPostId.current;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  useEffect(() => {
    if (!isSignedIn || pendingPostId.current === null) return;
    router.push(`/post/${pendingPostId.current}`, { withAnchor: true });
    pendingPostId.current = null;
  }, [isSignedIn]);
}
