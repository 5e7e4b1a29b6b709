import type { ReactElement } from 'react';
import { commonText } from '../i18n';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const clearButton = (
    <IconButton
      icon="close"
      label={commonText('clearSearch')}
      color="textSecondary"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}
