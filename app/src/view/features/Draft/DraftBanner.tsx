import { Banner } from '@/view/elements';
import type { Draft } from './useDraft';

/** Says that a form has opened with earlier changes, so that nobody saves them unawares. */
export function DraftBanner({ draft: { restored } }: { draft: Draft }) {
  if (!restored) return null;
  const photo = restored.lostPhoto ? ' Choose your photo again.' : '';
  return <Banner tone="info" message={`Your unsaved changes are back.${photo}`} />;
}
