import sumBy from 'lodash/sumBy';
import { useDeferredValue, useRef, useState } from 'react';

import { formatCount } from '../../../domain/text';
import { SearchField } from '../../../shared/components/SearchField';
import { useKeyboardShortcut } from '../../../shared/hooks/useKeyboardShortcut';
import { TabScreen } from '../../../shared/layout/TabScreen';
import { ThemeProvider } from '../../../shared/theme';
import { SearchResults } from '../components/SearchResults';
import { useSearch } from '../useSearch';

export function SearchScreen() {
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const { groups, suggestion } = useSearch(query);
  useKeyboardShortcut('/', () => inputRef.current.select());

  return (
    <TabScreen
      title="Search"
      subtitle={
        groups ? formatCount(sumBy(groups, 'records.length'), 'result') : 'Everything you’ve saved'
      }
      headerContent={
        <ThemeProvider surface="base">
          <SearchField
            ref={inputRef}
            label="Search everything"
            autoFocus
            value={text}
            onChangeText={setText}
          />
        </ThemeProvider>
      }
    >
      <SearchResults
        query={query}
        groups={groups}
        suggestion={suggestion}
        onChangeQuery={setText}
      />
    </TabScreen>
  );
}
