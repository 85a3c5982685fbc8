import { zodResolver } from '@hookform/resolvers/zod';
import {
  REPORT_NOTE_MAX_LENGTH,
  REPORT_REASONS,
  ReportReason,
  type MerchantWithMenu,
} from '@vendor-wallet/contract';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { MerchantReport, useReportMerchant } from '@/shared/queries/reports';
import { layout } from '@/view/assets/styles';
import { Chip, FieldError, FormField, Sheet, SheetSection, showToast } from '@/view/elements';
import { SendReport } from '@/view/features/Report';
import { ReportSubjects } from './ReportSubjects';

interface Props {
  merchant: MerchantWithMenu;
  open: boolean;
  onClose: () => void;
}

export function ReportSheet({ merchant, open, onClose }: Props) {
  // Kept out of the sheet, so that closing it loses no typed text.
  const form = useForm({
    resolver: zodResolver(MerchantReport),
    defaultValues: { photoUrl: '', note: '' },
  });

  function finish() {
    onClose();
    form.reset();
    showToast('Thank you. Your report was sent.');
  }

  return (
    <Sheet open={open} onClose={onClose} title="Report" subject="Your report">
      <ReportForm merchant={merchant} form={form} onSent={finish} />
    </Sheet>
  );
}

interface FormProps {
  merchant: MerchantWithMenu;
  form: UseFormReturn<MerchantReport>;
  onSent: () => void;
}

function ReportForm({ merchant, form: { control, handleSubmit }, onSent }: FormProps) {
  const report = useReportMerchant(merchant.id, onSent);
  const photo = useController({ control, name: 'photoUrl' }).field;
  const reason = useController({ control, name: 'reason' });
  return (
    <>
      <ReportSubjects merchant={merchant} photoUrl={photo.value ?? ''} onChange={photo.onChange} />
      <SheetSection title="What is wrong?">
        <View role="radiogroup" aria-label="Reason" style={layout.wrap}>
          {ReportReason.options.map(option => (
            <Chip
              key={option}
              role="radio"
              label={REPORT_REASONS[option]}
              selected={option === reason.field.value}
              onPress={() => reason.field.onChange(option)}
            />
          ))}
        </View>
        <FieldError message={reason.fieldState.error?.message} />
      </SheetSection>
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        hint="This goes to support. The vendor won’t learn who sent it."
        multiline
        countTo={REPORT_NOTE_MAX_LENGTH}
      />
      <SendReport sending={report} onPress={handleSubmit(body => report.mutate(body))} />
    </>
  );
}
