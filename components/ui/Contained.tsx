import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonTexts } from '@/constants/texts/common';
import { Button } from './Button';
import { Notice } from './Notice';

const Broken = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <Notice icon="alert-circle" tone="warning" title={commonTexts.couldNotShow}>
    <Button label={commonTexts.retry} onPress={resetErrorBoundary} />
  </Notice>
);

/** A part that fails to draw takes nothing else with it. */
export const Contained = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>
);
