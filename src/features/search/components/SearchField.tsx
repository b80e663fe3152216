import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, TextField } from '../../../shared/ui';
import { MAX_QUERY_LENGTH } from '../domain/searchResults';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('search');
  const clearButton = (
    <View className="-me-2.5">
      <IconButton icon={CircleX} size={19} color="textSecondary" label={t('clearQuery')} onPress={() => onChange('')} />
    </View>
  );
  return (
    <TextField
      label={t('fieldLabel')}
      isLabelHidden
      role="searchbox"
      testID="search-field"
      placeholder={t('fieldLabel')}
      value={query}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={query !== '' && clearButton}
    />
  );
}
