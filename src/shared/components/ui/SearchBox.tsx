import type {ReactElement} from 'react';
import {useTranslator} from '../../../i18n';
import {Colors} from '../../../theme';
import {useSearchText, type Search} from '../../hooks/useSearch';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

interface SearchBoxProps {
  search: Search;
  /** What can be searched for. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchBox({search, ...rest}: SearchBoxProps): ReactElement {
  const {t} = useTranslator();
  const text = useSearchText(search);
  return (
    <InputBox
      {...rest}
      role="searchbox"
      aria-label={t('common.search')}
      value={text}
      onChangeText={search.setText}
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
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}
