import type {Endpoint, IdParams, ReplyOf, RequestOf} from '@pumpsetu/domain';
import type {Loading} from '../../shared';
import type {ApiCall} from './client';
import {useRecord} from './useRecord';

/** Loads the record of a form that both adds and edits. Without `id`, `data` is null at once. */
export function useEditedRecord<E extends Endpoint & {params: typeof IdParams}>(
  api: ApiCall<E>,
  id: string | undefined,
): Loading<ReplyOf<E> | null> {
  const request = id ? ({params: {id}} as RequestOf<E>) : null;
  const record = useRecord(api, request, {once: true});
  return id ? record : {...record, data: null};
}
