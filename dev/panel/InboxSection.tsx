import { IconButton } from '@bendline/client/src/components/IconButton';
import { Text } from '@bendline/client/src/components/Text';
import { useMutation, useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';
import type { InboxMessage } from '../backend/mail-inbox';
import { callPanelApi } from './panel-api';
import { PanelSection } from './PanelSection';

const POLL_INTERVAL_MS = 1000;

function Message({ message: { to, subject, text, code } }: { message: InboxMessage }) {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(code ?? text) });
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-border bg-page py-2 pl-3 pr-1">
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={1}>
          {subject}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          To {to}
        </Text>
        {!code && <Text variant="caption">{text.trim()}</Text>}
      </View>
      {code && (
        <Text variant="numeric" color="accentText" className="tracking-[2px]">
          {code}
        </Text>
      )}
      <IconButton icon={copy.isSuccess ? Check : Copy} label="Copy" color="muted" onPress={copy.mutate} />
    </View>
  );
}

export function InboxSection() {
  const { data: messages } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => callPanelApi<InboxMessage[]>('/inbox'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const latestMessage = messages?.[0];

  return (
    <PanelSection title="Inbox" icon={Inbox}>
      {latestMessage ? (
        <Message key={latestMessage.receivedAt} message={latestMessage} />
      ) : (
        <Text variant="small" color="muted">
          To start as a new rider, enter any e-mail address in the app. Its code arrives here.
        </Text>
      )}
    </PanelSection>
  );
}
