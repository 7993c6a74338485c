import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SearchField } from '../forms/SearchField';
import { NextPageFooter } from '../states/NextPageFooter';
import { QueryBoundary } from '../states/QueryBoundary';
import { BottomSheet } from './BottomSheet';

interface SearchSheetProps<Item> {
  title: string;
  placeholder: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** Returns an element with a `key`. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  onClose: () => void;
}

/** A picker over a list that the server searches. It is open while it is mounted. */
export function SearchSheet<Item>({
  title,
  placeholder,
  searchText,
  onChangeSearchText,
  query,
  renderItem,
  empty,
  onClose,
}: SearchSheetProps<Item>) {
  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <SheetSearchField
        placeholder={placeholder}
        initialText={searchText}
        onChangeText={onChangeSearchText}
      />
      <View className="min-h-64">
        <QueryBoundary query={query} skeleton={<ActivityIndicator aria-label="Loading" />}>
          {({ pages }) => {
            const items = pages.flatMap((page) => page.items);
            return items.length === 0 ? empty : items.map(renderItem);
          }}
        </QueryBoundary>
        <NextPageFooter query={query} />
      </View>
    </BottomSheet>
  );
}

interface SheetSearchFieldProps {
  placeholder: string;
  initialText: string;
  onChangeText: (text: string) => void;
}

/** Holds the text inside the sheet, as Portal requires of every input. */
function SheetSearchField({ placeholder, initialText, onChangeText }: SheetSearchFieldProps) {
  const [text, setText] = useState(initialText);

  return (
    <SearchField
      placeholder={placeholder}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText(newText);
      }}
      className=""
    />
  );
}
