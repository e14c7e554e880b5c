import { registerRootComponent } from 'expo';
import { launch } from './app/launch';
import './global.css';

registerRootComponent(launch().App);
