import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** `heading` is the serif title of a section; `label` is the small uppercase one. */
  variant?: 'heading' | 'label';
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({
  title,
  variant = 'heading',
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap content-center items-center justify-between gap-x-3',
        variant === 'heading' ? '-mb-2 min-h-11' : '-mb-1 mt-1',
      )}
    >
      <Text variant={variant} role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
