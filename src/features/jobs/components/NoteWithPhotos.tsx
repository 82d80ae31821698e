import type {ReactElement} from 'react';
import {AppText, Column} from '../../../shared';
import {PhotoStrip} from '../../media';

interface NoteWithPhotosProps {
  label: string;
  text: string;
  photoUrls: string[];
  grow?: boolean;
}

export function NoteWithPhotos({
  label,
  text,
  photoUrls,
  grow,
}: NoteWithPhotosProps): ReactElement {
  return (
    <Column gap="xs" grow={grow}>
      <Column>
        <AppText size="sm" soft>
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
      <PhotoStrip urls={photoUrls} />
    </Column>
  );
}
