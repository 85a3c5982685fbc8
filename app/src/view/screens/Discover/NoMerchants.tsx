import { RADIUS_KM } from '@vendor-wallet/contract';
import NoMatchIcon from 'lucide-static/icons/search-x.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { useConfig } from '@/shared/queries/config';
import { isSameSpot, radiusSet, townChosen } from '@/shared/redux/searchArea';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { Button, Notice, type Action } from '@/view/elements';

export function NoMerchants({ text, onText }: { text: string; onText: (text: string) => void }) {
  const dispatch = useAppDispatch();
  const { center, radiusKm } = useAppSelector(state => state.searchArea);
  const { demoPlace } = useConfig();
  const canWiden = radiusKm < RADIUS_KM.max;

  const actions: Action[] = [];
  if (!text && demoPlace && !isSameSpot(demoPlace, center)) {
    actions.push({ label: 'Show demo vendors', onPress: () => dispatch(townChosen(demoPlace)) });
  }
  const singular = /^(.{2,}[^s])s$/i.exec(text)?.[1];
  if (singular) actions.push({ label: `Try “${singular}”`, onPress: () => onText(singular) });
  if (canWiden) {
    actions.push({
      label: `Widen to ${RADIUS_KM.max} km`,
      onPress: () => dispatch(radiusSet(RADIUS_KM.max)),
    });
  }
  if (text) actions.push({ label: 'Show all vendors', onPress: () => onText('') });
  const [main, ...others] = actions;
  const advice = [
    text && `Nothing within ${radiusKm} km matches “${text}”.`,
    !canWiden && 'This is as wide as it goes, so try another town.',
  ];

  return (
    <Notice
      icon={text ? NoMatchIcon : MerchantIcon}
      title="No vendors open in this area — widen the radius."
      message={advice.filter(Boolean).join(' ')}
      action={main}
    >
      {others.map(other => (
        <Button key={other.label} {...other} variant="text" size="small" />
      ))}
    </Notice>
  );
}
