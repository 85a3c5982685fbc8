import { useNavigation } from '@react-navigation/native';
import EarlierIcon from 'lucide-static/icons/calendar-search.svg';
import StatementIcon from 'lucide-static/icons/file-text.svg';
import { useState } from 'react';
import { formatMonth } from '@/shared/utils/time';
import { IconRow, RowGroup, SectionTitle, Sheet } from '@/view/elements';
import { useStatementMonths } from '@/view/features/Statements';

const LATEST_SHOWN = 2;

export function Statements() {
  const navigation = useNavigation();
  const months = useStatementMonths();
  const [showingAll, setShowingAll] = useState(false);
  if (months.length === 0) return null;

  const rowOf = (month: string) => (
    <IconRow
      key={month}
      icon={StatementIcon}
      title={formatMonth(month)}
      detail={month === months[0] ? 'So far' : undefined}
      onPress={() => {
        setShowingAll(false);
        navigation.navigate('Statement', { month });
      }}
    />
  );
  return (
    <>
      <SectionTitle title="Statements" />
      <RowGroup>
        {months.slice(0, LATEST_SHOWN).map(rowOf)}
        {months.length > LATEST_SHOWN && (
          <IconRow
            icon={EarlierIcon}
            tone="neutral"
            title="Earlier months"
            onPress={() => setShowingAll(true)}
          />
        )}
      </RowGroup>
      <Sheet title="Earlier months" open={showingAll} onClose={() => setShowingAll(false)}>
        <RowGroup>{months.slice(LATEST_SHOWN).map(rowOf)}</RowGroup>
      </Sheet>
    </>
  );
}
