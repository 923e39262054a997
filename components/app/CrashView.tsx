import type { FallbackProps } from 'react-error-boundary';

import { EmptyScreen } from '@/components/ui/EmptyScreen';

/** The stores live outside React, so a walk keeps recording and warning while this shows. */
export function CrashView({ resetErrorBoundary }: FallbackProps) {
  return (
    <EmptyScreen
      icon="construct-outline"
      tone="danger"
      title="Something went wrong"
      message="Nothing has been lost. A walk in progress is still being recorded, and will still warn you off route."
      action={{ label: 'Reopen Gritstone', onPress: resetErrorBoundary }}
    />
  );
}
