import { zodResolver } from '@hookform/resolvers/zod';
import { PROBLEM_MAX_LENGTH, type Order } from '@vendor-wallet/contract';
import FlagIcon from 'lucide-static/icons/flag.svg';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { ProblemReport, useReportProblem } from '@/shared/queries/orders';
import { Banner, Button, FormField, Sheet } from '@/view/elements';
import { SendReport } from '@/view/features/Report';

export function ReportProblem({ order }: { order: Order }) {
  const [open, setOpen] = useState(false);
  // Kept out of the sheet, so that closing it loses no typed text.
  const form = useForm({ resolver: zodResolver(ProblemReport) });

  function finish() {
    setOpen(false);
    form.reset({ text: '' });
  }

  return (
    <>
      {order.problemReported && (
        <Banner
          tone="info"
          title="Problem reported"
          message="We’ll look into it. Any refund will show on this order."
        />
      )}
      <Button
        label={order.problemReported ? 'Report another problem' : 'Report a problem'}
        icon={FlagIcon}
        variant="text"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Report a problem"
        subject="Your report"
      >
        <ReportForm orderId={order.id} form={form} onSent={finish} />
      </Sheet>
    </>
  );
}

interface Props {
  orderId: string;
  form: UseFormReturn<{ text: string }>;
  onSent: () => void;
}

function ReportForm({ orderId, form, onSent }: Props) {
  const report = useReportProblem(orderId);
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label="What went wrong?"
        hint="This goes to support, who can refund the order."
        multiline
        countTo={PROBLEM_MAX_LENGTH}
      />
      <SendReport
        sending={report}
        onPress={form.handleSubmit(body => report.mutateAsync(body).then(onSent, () => {}))}
      />
    </>
  );
}
