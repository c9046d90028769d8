import { riderSearchQuerySchema } from '@bendline/core/schemas/user';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTabPress } from '../../app-shell/use-tab-press';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { RiderList } from './RiderList';
import { RiderRowSkeletons } from './RiderRow';
import { useRiderSearch } from './use-rider-search';

export function DiscoverScreen() {
  const [typedText, setTypedText] = useState('');
  const parsedText = riderSearchQuerySchema.shape.q.safeParse(typedText);
  const { searchText, query } = useRiderSearch(parsedText.data ?? '');
  const isSearching = searchText !== '';
  const clearAction = { label: 'Clear search', onPress: () => setTypedText('') };
  const reloadRiders = () => void query.refetch();
  useTabPress(reloadRiders);

  function renderEmptyState() {
    if (query.isPlaceholderData) return <RiderRowSkeletons />;
    return isSearching ? (
      <EmptyState
        icon={SearchX}
        title="No riders found"
        message="Check the spelling, or try their handle instead of their name."
        action={{ ...clearAction, label: 'Show suggestions' }}
      />
    ) : (
      <EmptyState
        icon={Users}
        title="No riders to suggest yet"
        message="Riders appear here as they join Bendline."
        action={{ label: 'Check again', onPress: reloadRiders }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Discover" />
      <Field
        label="Search riders"
        isLabelHidden
        icon={Search}
        placeholder="Name or @handle"
        value={typedText}
        onChangeText={setTypedText}
        hint={parsedText.error?.issues[0]?.message}
        trailing={typedText !== '' && <IconButton {...clearAction} icon={X} color="muted" />}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-4 pb-2 pt-4"
      />
      <RiderList
        // A new key resets the scroll position for new results.
        key={searchText}
        query={query}
        emptyState={renderEmptyState()}
        header={
          <Text role="heading" variant="overline" color="muted" className="px-4 py-1">
            {isSearching ? 'Search results' : 'Suggested riders'}
          </Text>
        }
      />
    </Screen>
  );
}
