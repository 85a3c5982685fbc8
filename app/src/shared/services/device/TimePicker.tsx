import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import {
  Platform,
  Text,
  TouchableOpacity,
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { formatClockTime } from '@/shared/utils/hours';

export interface TimePickerProps {
  /** What a screen reader calls it, such as "Monday opens". */
  label: string;
  /** "HH:MM" on the 24-hour clock, as is the argument of `onChange`. */
  value: string;
  onChange: (time: string) => void;
  style?: StyleProp<ViewStyle>;
  /** iOS draws its own text and ignores this. */
  textStyle?: StyleProp<TextStyle>;
}

/** Android's dialog belongs to no screen, so it would stay up after its field has gone. */
function useAndroidDialog() {
  const wasOpened = useRef(false);
  useEffect(
    () => () => {
      if (wasOpened.current) DateTimePickerAndroid.dismiss('time');
    },
    [],
  );
  return (picker: AndroidNativeProps) => {
    wasOpened.current = true;
    DateTimePickerAndroid.open(picker);
  };
}

/** A field that shows a time of day and opens the platform's own picker. */
export function TimePicker({ label, value, onChange, style, textStyle }: TimePickerProps) {
  const openDialog = useAndroidDialog();
  const picker = {
    mode: 'time',
    // UTC has no clock changes, so every time of day exists. The date means nothing.
    timeZoneName: 'UTC',
    value: new Date(`2024-01-15T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <View style={style}>
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  return (
    <TouchableOpacity
      role="button"
      aria-label={label}
      aria-valuetext={formatClockTime(value)}
      style={style}
      onPress={() => openDialog(picker)}
    >
      <Text style={textStyle}>{formatClockTime(value)}</Text>
    </TouchableOpacity>
  );
}
