import { useState } from 'react';
import { Text, View } from 'react-native';
import type { TimePickerProps } from './TimePicker';

const plainInput = {
  width: '100%',
  minHeight: 46,
  boxSizing: 'border-box',
  padding: '0 8px',
  border: 0,
  // The focus ring follows this.
  borderRadius: 11,
  background: 'none',
  color: 'inherit',
  font: 'inherit',
} as const;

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
