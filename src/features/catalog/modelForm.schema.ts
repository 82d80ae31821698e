import {ModelInput, SpecEntries} from '@pumpsetu/domain';
import * as v from 'valibot';
import {FormPhoto} from '../../services/photos';

/** `ModelInput`, with `specs` as editable rows and the picture as a file that may not be uploaded yet. */
export const ModelFormValues = v.object({
  ...v.omit(ModelInput, ['specs', 'imageUrl']).entries,
  specs: SpecEntries,
  picture: v.nullable(FormPhoto),
});
export type ModelFormValues = v.InferInput<typeof ModelFormValues>;
