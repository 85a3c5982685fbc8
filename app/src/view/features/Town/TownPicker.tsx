import type { Place } from '@vendor-wallet/contract';
import SearchIcon from 'lucide-static/icons/search.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '@/view/assets/styles';
import { TextField } from '@/view/elements';
import { TownChoices } from './TownChoices';

interface Props {
  onPick: (town: Place) => void;
  onFocus?: () => void;
}

/** A field that looks towns up as one types. For text held elsewhere, use `TownChoices`. */
export function TownPicker({ onPick, onFocus }: Props) {
  const [text, setText] = useState('');
  return (
    <View style={layout.stack}>
      <TextField
        label="Town"
        placeholder="Such as Paris, TX"
        icon={SearchIcon}
        value={text}
        onChangeText={setText}
        onFocus={onFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <TownChoices text={text} onPick={onPick} />
    </View>
  );
}
