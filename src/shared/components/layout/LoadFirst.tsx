import type {ReactElement} from 'react';
import type {Loading} from '../../loading.types';
import {NotLoaded} from '../ui/WhenLoaded';
import {Screen} from './Screen';

interface LoadFirstProps<Data> {
  title: string;
  source: Loading<Data>;
  children(data: Data): ReactElement;
}

/** For a screen that cannot be drawn without its record, such as an edit form. */
export function LoadFirst<Data>({
  title,
  source,
  children,
}: LoadFirstProps<Data>): ReactElement {
  return source.data === undefined ? (
    <Screen title={title} layout="form">
      <NotLoaded source={source} />
    </Screen>
  ) : (
    children(source.data)
  );
}
