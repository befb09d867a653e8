import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, usePalette } from '../../design/theme';
import { space } from '../../design/tokens';
import { optionalText } from '../../domain/fields';
import { t, translateIssue } from '../../i18n';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { FieldMessage, useFieldStyles } from './TextField';

const DEBOUNCE_MS = 120;
const queryField = optionalText();

export interface Search {
  text: string;
  /** The text, once the typing has paused. */
  query: string;
  error?: string;
  onType(text: string): void;
  /** Changes both at once. */
  set(text: string): void;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const settle = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => () => settle.cancel(), [settle]);
  const issue = queryField.safeParse(text).error?.issues[0]?.message;

  function onType(typed: string) {
    setText(typed);
    const { data } = queryField.safeParse(typed);
    if (data !== undefined) settle(data);
  }

  return {
    text,
    query,
    error: issue && translateIssue(issue),
    onType,
    set(given) {
      onType(given);
      settle.flush();
    },
  };
}

interface SearchBoxProps {
  search: Search;
  label: string;
  testID: string;
}

// Not Paper's Searchbar, which has no place for an error and takes its icons from a font.
export function SearchBox({ search, label, testID }: SearchBoxProps) {
  const field = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={styles.wrapper}>
      <View style={[field.box, styles.box]}>
        <Icon name="search" color="textMuted" size={18} />
        <TextInput
          role="searchbox"
          aria-label={label}
          testID={testID}
          value={search.text}
          onChangeText={search.onType}
          placeholder={label}
          placeholderTextColor={usePalette().textMuted}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={[field.text, field.input, styles.input]}
        />
        {search.text !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear', { label })}
            style={styles.clear}
            onPress={() => search.set('')}
          />
        )}
      </View>
      <FieldMessage testID={testID} text={search.error} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wrapper: { flexGrow: 1, flexShrink: 1 },
  box: { paddingLeft: space.sm, borderColor: palette.border },
  input: { paddingHorizontal: space.xs },
  clear: { marginVertical: -1 },
}));
