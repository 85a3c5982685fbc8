import { useMarket } from '@/shared/queries/config';
import { IconRow, RowGroup, SectionTitle } from '@/view/elements';
import { useMarketLinks } from '@/view/features/Market';

export function AboutMarket() {
  const { links, sheet } = useMarketLinks();
  return (
    <>
      <SectionTitle title={useMarket().name} />
      <RowGroup>
        {links.map(({ label, role, ...row }) => (
          <IconRow key={label} title={label} {...row} />
        ))}
      </RowGroup>
      {sheet}
    </>
  );
}
