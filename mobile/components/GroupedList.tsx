import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedListProps {
  children: ReactNode;
  /** The left inset of the separators; the default clears a `ListRow` icon. */
  separatorInset?: number;
  className?: string;
}

/** A card that draws a separator between its children. */
export function GroupedList({
  children,
  separatorInset = 46,
  className,
}: GroupedListProps): ReactElement {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-surface', className)}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-border" style={{ marginLeft: separatorInset }} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
