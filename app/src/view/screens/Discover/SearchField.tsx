import { SEARCH_MAX_LENGTH } from '@vendor-wallet/contract';
import SearchIcon from 'lucide-static/icons/search.svg';
import ClearIcon from 'lucide-static/icons/x.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/view/assets/styles';
import { BareInput, Icon, Tappable } from '@/view/elements';
import { useStyles } from './styles';

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.searchBand}>
      <View style={layout.column}>
        <View style={[styles.searchPill, focused && styles.searchFocused]}>
          <Icon icon={SearchIcon} color="muted" />
          <BareInput
            role="searchbox"
            aria-label="Search dishes or vendors"
            placeholder="Search dishes or vendors"
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            maxLength={SEARCH_MAX_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.searchInput}
          />
          {!!value && (
            <Tappable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
              <Icon icon={ClearIcon} size={18} color="muted" />
            </Tappable>
          )}
        </View>
      </View>
    </View>
  );
}
