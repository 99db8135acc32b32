import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './class-names';

export const CARD_CLASSES = 'rounded-2xl border border-border bg-card';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, 'p-4', className)} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of edge-to-edge rows with dividers between them. */
export function RowGroup({ children, className, ...props }: ViewProps): ReactElement {
  return (
    <View className={mergeClasses(CARD_CLASSES, 'overflow-hidden', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
