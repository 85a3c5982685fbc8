import { useState } from 'react';
import { Text, View } from 'react-native';
import type { TimePickerProps } from './TimePicker';

const plainInput = {
  width: '100%',
  minHeight: 44,
  padding: 0,
  border: 0,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
};

export function TimePicker({ label, value, onChange, style, textStyle }: TimePickerProps) {
  // A half-typed time reads as "". The form keeps its last whole one meanwhile.
  const [isHalfTyped, setHalfTyped] = useState(false);

  return (
    <View style={style}>
      <Text style={textStyle}>
        <input
          type="time"
          aria-label={label}
          value={isHalfTyped ? '' : value}
          style={plainInput}
          onBlur={() => setHalfTyped(false)}
          onChange={({ target }) => {
            setHalfTyped(!target.value);
            if (target.value) {
              onChange(target.value);
            }
          }}
        />
      </Text>
    </View>
  );
}
