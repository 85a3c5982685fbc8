import { DESCRIPTION_MAX_LENGTH } from '@vendor-wallet/contract';
import MerchantIcon from 'lucide-static/icons/store.svg';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { Card, FormField, SectionTitle } from '@/view/elements';
import { PhotoField } from '@/view/features/PhotoField';
import { PitchFields } from '@/view/features/Pitch';
import { HoursField } from './HoursField';
import type { ProfileControl } from './values';

interface Props extends Pick<ComponentProps<typeof PhotoField>, 'saving'> {
  control: ProfileControl;
}

export function ProfileFields({ control, saving }: Props) {
  const hours = useController({ control, name: 'hours' }).field;
  const photo = useController({ control, name: 'photo' }).field;
  const pitch = useController({ control, name: 'pitch' });
  return (
    <>
      <SectionTitle title="About your business" />
      <Card>
        <FormField control={control} name="name" label="Business name" autoCapitalize="words" />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="What do you cook, and what makes it yours?"
          multiline
          countTo={DESCRIPTION_MAX_LENGTH}
        />
        <FormField
          control={control}
          name="cuisineTags"
          label="Cuisine tags"
          placeholder="Such as Mexican, Vegan"
          hint="Customers search by these. Put commas between them."
          autoCapitalize="words"
        />
      </Card>

      <SectionTitle title="Where to find you" />
      <Card>
        <PitchFields field={pitch.field} errors={pitch.formState.errors.pitch} />
      </Card>

      <SectionTitle title="Opening hours" />
      <HoursField value={hours.value} onChange={hours.onChange} />

      <SectionTitle title="Photo" />
      <PhotoField
        value={photo.value}
        onChange={photo.onChange}
        saving={saving}
        icon={MerchantIcon}
      />
    </>
  );
}
