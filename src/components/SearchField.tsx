import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { TextInput } from './TextInput';
import { useSurfaceStyle } from './useSurfaceStyle';

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChange: (query: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, styles.container]}>
      <View style={[useSurfaceStyle(), layout.row, styles.field]}>
        <Icon name="search" color="secondaryText" size={20} />
        <TextInput
          role="searchbox"
          label={label}
          placeholder={label}
          value={query}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close"
            color="secondaryText"
            isPlain
            label={t('search.clear')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  field: { paddingHorizontal: 14 },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
  clearButton: { marginHorizontal: -SPACING.md },
});
