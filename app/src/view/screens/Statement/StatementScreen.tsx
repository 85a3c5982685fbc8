import EmptyIcon from 'lucide-static/icons/file-text.svg';
import type { ScreenProps } from '@/navigation/types';
import { useMoney } from '@/shared/queries/config';
import { useStatement } from '@/shared/queries/earnings';
import { Notice, Placeholders, QueryView, Screen } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { CoveredRefunds } from '@/view/features/Statements';
import { Figures } from './Figures';
import { MailFooter } from './MailFooter';
import { MonthStepper } from './MonthStepper';

export function StatementScreen({ route, navigation }: ScreenProps<'Statement'>) {
  const { month } = route.params;
  const { format } = useMoney();
  const query = useStatement(month);
  return (
    <Screen
      title="Statement"
      hero={
        <MonthStepper month={month} onChange={other => navigation.setParams({ month: other })} />
      }
      footer={<MailFooter key={month} month={month} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<Placeholders shape="photo" count={1} />}>
        {statement =>
          statement.isFinal && statement.entryCount === 0 && statement.coveredMinor === 0 ? (
            <Notice
              icon={EmptyIcon}
              tone="neutral"
              title="No money moved"
              message={`The month opened and closed at ${format(statement.closingMinor)}.`}
            />
          ) : (
            <>
              <MerchantZoneNote />
              <Figures statement={statement} />
              <CoveredRefunds refunds={statement.coveredRefunds} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
