import {useEffect, useId, type ReactElement} from 'react';
import {create} from 'zustand';
import {DialogHost} from './Dialog';
import {ToastHost} from './Toast';

const useLayers = create<{ids: string[]}>(() => ({ids: []}));

/**
 * Where dialogs and toasts appear. The app has one and each sheet another;
 * only the newest shows, since iOS presents nothing from under an open sheet.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const onTop = useLayers(({ids}) => ids[ids.length - 1] === id);

  useEffect(() => {
    useLayers.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useLayers.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
  }, [id]);

  return onTop ? (
    <>
      <DialogHost />
      <ToastHost />
    </>
  ) : null;
}
