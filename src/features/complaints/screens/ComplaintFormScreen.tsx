import type {ReactElement} from 'react';
import {ComplaintForm} from '../components/ComplaintForm';
import {PumpChooser} from '../components/PumpChooser';

export function ComplaintFormScreen({
  serial,
  queuedId,
}: ScreenParams['ComplaintForm']): ReactElement {
  return serial || queuedId ? (
    <ComplaintForm
      key={queuedId ?? serial}
      serial={serial}
      queuedId={queuedId}
    />
  ) : (
    <PumpChooser />
  );
}
