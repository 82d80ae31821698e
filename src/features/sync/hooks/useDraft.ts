import {noop} from 'lodash-es';
import {useEffect, useMemo, useState} from 'react';
import type {GenericSchema} from 'valibot';
import {useTranslator} from '../../../i18n';
import {useProfile} from '../../../services/session';
import {runExclusive} from '../../../services/storage/mutex';
import {createStoredValue} from '../../../services/storage/storage.service';
import {showToast} from '../../../shared';

export interface Draft<Value> {
  /** False until storage has been read. */
  isLoaded: boolean;
  /** The value that was stored at mount. */
  value: Value | undefined;
  /** Call on every change. A storage error is shown as a toast, not thrown. */
  saveValue(value: Value): Promise<void>;
  clearValue(): Promise<void>;
}

/** Persists the user's unfinished form under `name`. `schema` must be a module constant. */
export function useDraft<Value>(
  name: string,
  schema: GenericSchema<unknown, Value>,
): Draft<Value> {
  const {errorText} = useTranslator();
  const key = `drafts/${useProfile().id}/${name}`;
  const stored = useMemo(() => createStoredValue(key, schema), [key, schema]);
  const [loaded, setLoaded] = useState<{key: string; value?: Value}>();

  useEffect(() => {
    runExclusive(key, stored.read).then(
      value => setLoaded({key, value}),
      () => setLoaded({key}),
    );
  }, [key, stored]);

  return useMemo(
    () => ({
      isLoaded: loaded?.key === key,
      value: loaded?.key === key ? loaded.value : undefined,
      saveValue: value =>
        runExclusive(key, () => stored.write(value)).catch(error =>
          showToast(errorText(error), 'failure'),
        ),
      clearValue: () => runExclusive(key, stored.remove).catch(noop),
    }),
    [loaded, key, stored, errorText],
  );
}
