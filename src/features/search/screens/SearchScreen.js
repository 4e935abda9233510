import sumBy from 'lodash/sumBy';
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../domain/text';
import { SearchField } from '../../../shared/components/SearchField';
import { useKeyboardShortcut } from '../../../shared/hooks/useKeyboardShortcut';
import { KeyboardAvoidingView } from '../../../shared/layout/keyboard';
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
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <SearchResults
          query={query}
          groups={groups}
          suggestion={suggestion}
          onChangeQuery={setText}
        />
      </KeyboardAvoidingView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
