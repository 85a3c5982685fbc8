import { TimePicker, type TimePickerProps } from '@/shared/services/device/TimePicker';
import { radius, size, themedStyles, typeScale } from '@/view/assets/styles';

/** The platform's time picker, drawn as a field. */
export function TimeField(props: Pick<TimePickerProps, 'label' | 'value' | 'onChange'>) {
  const styles = useStyles();
  return <TimePicker {...props} style={styles.field} textStyle={styles.text} />;
}

const useStyles = themedStyles(colors => ({
  field: {
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  text: { ...typeScale.item, color: colors.text, textAlign: 'center' },
}));
