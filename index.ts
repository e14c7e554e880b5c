import { registerRootComponent } from 'expo';
import { launch } from './app/launch';
import './global.css';

if (process.env.EXPO_OS === 'web') {
  // A phone starts React after this script. A browser does so on registering, which would hold up the head start.
  const { App, started } = launch();
  void started.then(() => registerRootComponent(App));
} else {
  registerRootComponent(launch().App);
}
