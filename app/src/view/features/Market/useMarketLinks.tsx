import TermsIcon from 'lucide-static/icons/file-text.svg';
import SupportIcon from 'lucide-static/icons/life-buoy.svg';
import PrivacyIcon from 'lucide-static/icons/shield.svg';
import { useState } from 'react';
import { useMarket } from '@/shared/queries/config';
import { pageLink, type Glyph, type Link } from '@/view/elements';
import { SupportSheet } from './SupportSheet';

interface MarketLink extends Link {
  icon: Glyph;
  detail?: string;
}

/** Support, privacy and any terms. Draw `sheet` beside them. */
export function useMarketLinks() {
  const { supportEmail, privacyUrl, termsUrl } = useMarket();
  const [writing, setWriting] = useState(false);
  const links: MarketLink[] = [
    {
      label: 'Support',
      role: 'button',
      icon: SupportIcon,
      detail: supportEmail,
      onPress: () => setWriting(true),
    },
    { ...pageLink('Privacy', privacyUrl), icon: PrivacyIcon },
    ...(termsUrl ? [{ ...pageLink('Terms', termsUrl), icon: TermsIcon }] : []),
  ];
  return { links, sheet: <SupportSheet open={writing} onClose={() => setWriting(false)} /> };
}
