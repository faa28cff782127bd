import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export function ScreenContent(props: ScreenContentProps): ReactNode {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 pb-3"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
