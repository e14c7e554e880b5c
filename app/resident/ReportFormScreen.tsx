import type { ComponentProps, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FormScreen } from '../navigation/FormScreen';

/** The pin's root is above the scroll view, so a drag beats the scroll, and not at the app's root, which every launch would pay for. */
export const ReportFormScreen = (props: ComponentProps<typeof FormScreen>): ReactElement => (
  <GestureHandlerRootView>
    <FormScreen {...props} />
  </GestureHandlerRootView>
);
