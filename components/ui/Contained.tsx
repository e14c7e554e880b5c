import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonTexts } from '@/constants/texts/common';
import { logError } from '@/lib/device/log';
import { Button } from './Button';
import { Notice } from './Notice';

const Broken = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <Notice icon="alert-circle" tone="warning" title={commonTexts.couldNotShow}>
    <Button label={commonTexts.retry} onPress={resetErrorBoundary} />
  </Notice>
);

/** An error boundary: the rest of the screen stays when this part fails to render. */
export const Contained = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary FallbackComponent={Broken} onError={(error) => logError('render', error)}>
    {children}
  </ErrorBoundary>
);
