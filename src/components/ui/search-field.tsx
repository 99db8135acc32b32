import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
