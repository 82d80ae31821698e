import {useState, type ReactElement} from 'react';
import {useWording} from '../../../i18n';
import {Colors} from '../../../theme';
import type {Search} from '../../hooks/useSearch';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

interface SearchBoxProps {
  search: Search;
  /** What can be searched for. */
  placeholder: string;
  autoFocus?: boolean;
  /** Called on every keystroke, before the debounce. */
  onChangeText?(text: string): void;
}

export function SearchBox({
  search,
  onChangeText,
  ...rest
}: SearchBoxProps): ReactElement {
  const {t} = useWording();
  const [text, setText] = useState(search.getText);

  function handleChangeText(newText: string): void {
    setText(newText);
    search.setText(newText);
    onChangeText?.(newText);
  }

  return (
    <InputBox
      {...rest}
      role="searchbox"
      aria-label={t('common.search')}
      value={text}
      onChangeText={handleChangeText}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search-outline" color={Colors.textSoft} />}
      after={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color={Colors.textSoft}
            onPress={() => handleChangeText('')}
          />
        )
      }
    />
  );
}
