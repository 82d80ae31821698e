import {found, photoIdOf, type PhotoSize} from '@pumpsetu/domain';
import {useQuery} from '@tanstack/react-query';
import {mediaApi} from '../../../services/api/endpoints/media.api';
import {toLoading} from '../../../services/api/useRecord';
import {toDataUri} from '../../../services/device/localFile';
import type {FormPhoto} from '../../../services/photos';
import {services} from '../../../services/services';
import type {Loading} from '../../../shared';

const KEPT_IN_MEMORY_MS = 5 * 60_000;

// `<Image>` cannot renew an expired token, and in a browser cannot send one at all.
async function readPhoto(photo: FormPhoto, size: PhotoSize): Promise<string> {
  if (typeof photo !== 'string') {
    return services().files.toImageUri(photo);
  }
  const {type, bytes} = await mediaApi.get({
    params: {id: found(photoIdOf(photo))},
    query: {size},
  });
  return toDataUri(type, bytes);
}

/** A uri for `<Image>`. A photo never changes, so no save fetches it again. */
export function usePhoto(photo: FormPhoto, size: PhotoSize): Loading<string> {
  const query = useQuery({
    queryKey: ['photo', photo, size],
    queryFn: () => readPhoto(photo, size),
    staleTime: 'static',
    gcTime: KEPT_IN_MEMORY_MS,
  });
  return toLoading(query, query.data);
}
