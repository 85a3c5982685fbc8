import { MAX_PHOTO_BYTES } from '@vendor-wallet/contract';
import PictureIcon from 'lucide-static/icons/image-plus.svg';
import BinIcon from 'lucide-static/icons/trash-2.svg';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoDraft } from '@/shared/queries/useFormSave';
import { fieldFaultOf } from '@/shared/services/api';
import { pickPhoto } from '@/shared/services/device/pickPhoto';
import { layout, radius } from '@/view/assets/styles';
import { Button, Card, FieldError, IconButton, Photo, type Glyph } from '@/view/elements';

const FAULTS = {
  cancelled: undefined,
  denied: 'Allow access to your photos in the device’s settings, then try again.',
  failed: 'That photo could not be opened. Choose another.',
  tooLarge: `Choose a photo of at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
};

interface Props {
  value: PhotoDraft;
  onChange: (photo: PhotoDraft) => void;
  /** The form's last save. If the server refused the photo, its reason shows until a change. */
  saving: { error: unknown; reset: () => void };
  icon?: Glyph;
}

/** Chooses a photo for a form, which uploads it on saving. */
export function PhotoField({ value, onChange, saving, icon }: Props) {
  const [fault, setFault] = useState<string>();
  const refusal = fieldFaultOf(saving.error, 'photo');

  function change(photo: PhotoDraft) {
    setFault(undefined);
    if (refusal) saving.reset();
    onChange(photo);
  }

  async function choose() {
    const result = await pickPhoto();
    if (result.status !== 'picked') setFault(FAULTS[result.status]);
    else if (result.photo.sizeBytes > MAX_PHOTO_BYTES) setFault(FAULTS.tooLarge);
    else change({ url: result.photo.previewUri, file: result.photo.file });
  }

  return (
    <Card role="group" aria-label="Photo">
      <Photo url={value.url} name="Your photo" icon={icon} iconSize={40} style={styles.preview} />
      <View style={layout.row}>
        <Button
          label={value.url ? 'Change photo' : 'Add a photo'}
          variant="outlined"
          icon={PictureIcon}
          onPress={choose}
          style={layout.fill}
        />
        {!!value.url && (
          <IconButton
            icon={BinIcon}
            label="Remove photo"
            variant="danger"
            onPress={() => change({ url: null })}
          />
        )}
      </View>
      <FieldError message={fault ?? refusal} />
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { height: 148, borderRadius: radius.control } });
