import {
  type OccupationMatch,
  searchOccupations,
} from '@visa-timeline/core/occupations/search-occupations';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../empty-state';
import { Column, Divider } from '../layout';
import { ListRow } from '../list-row';
import { SheetTextField } from '../sheet-text-field';
import { SPACING } from '../theme';

export interface OccupationSearchProps {
  /** The label of a first row that selects no occupation. */
  anyLabel?: string;
  onSelect: (code: string | null) => void;
}

function describeMatch({ code, isCurrent, matchedTitle }: OccupationMatch): string {
  return [code, matchedTitle && `Includes ${matchedTitle}`, !isCurrent && 'Older code (2013)']
    .filter(Boolean)
    .join(' · ');
}

const MatchList = memo(function MatchList({
  query,
  anyLabel,
  onSelect,
}: OccupationSearchProps & { query: string }) {
  return (
    <FlatList
      // A new query starts at the top, with only the first rows rendered.
      key={query}
      data={searchOccupations(query)}
      keyExtractor={({ code }) => code}
      renderItem={({ item }) => (
        <ListRow
          label={item.title}
          description={describeMatch(item)}
          trailingIcon={null}
          onPress={() => onSelect(item.code)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        anyLabel && query === '' ? (
          <ListRow
            label={anyLabel}
            tone="accent"
            trailingIcon={null}
            onPress={() => onSelect(null)}
          />
        ) : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No occupation matches"
          message="Try fewer words, or the six-digit code on your nomination."
        />
      }
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.inset}
    />
  );
});

export function OccupationSearch(props: OccupationSearchProps): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Column fill gap="sm">
      <Column style={styles.inset}>
        <SheetTextField
          label="Search by title or ANZSCO code"
          placeholder="Chef, or 351311"

          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <MatchList {...props} query={deferredQuery} />
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: SPACING.lg } });
